import {Duration} from 'luxon';
import type {ReactElement, ReactNode} from 'react';
import {randomToken} from '../../../platform/crypto/secrets';
import {Field} from '../../../platform/html/Field';
import {Page} from '../../../platform/html/Page';
import {CODE_DIGITS, CODE_MINUTES, LONG_CODE_DIGITS} from './codeMailQueries';
import type {AwaitedCode} from './codeService';
import {SPARE_CODE_NAME} from './sendCode';

const STYLES = ['accounts.css'];

export const RESEND_OUTCOMES = ['resent', 'kept'] as const;

interface FormProps {
    /** Where the two pages are mounted. */
    path: string;
    email?: string;
    error?: string;
}

/** Differs each time that a form is drawn, so only a second tap on the same form is a repeat to `answerOnce`. */
const freshAction = (path: string) => `${path}?form=${randomToken()}`;

export function AddressForm({
    path,
    email,
    error,
    title,
    children,
}: FormProps & {title: string; children: ReactNode}): ReactElement {
    return (
        <Page title={title} styles={STYLES}>
            {children}
            <form method="post" action={freshAction(path)}>
                <Field
                    label="E-mail address"
                    name="email"
                    type="email"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoFocus
                    required
                    defaultValue={email}
                    error={error}
                />
                <button type="submit" className="wide">
                    Send me a code
                </button>
            </form>
        </Page>
    );
}

type CodeFormProps = FormProps & AwaitedCode & {resendOutcome?: (typeof RESEND_OUTCOMES)[number]};

export function CodeForm({path, email, spare, error, resendOutcome}: CodeFormProps): ReactElement {
    const minutes = spare?.minutesUntilNext ?? 0;
    return (
        <Page title="Check your e-mail" styles={STYLES}>
            {resendOutcome === 'resent' && (
                <p className="notice good" role="status">
                    A new code is on its way.
                </p>
            )}
            {resendOutcome === 'kept' && minutes > 0 && (
                <p className="notice" role="status">
                    The code that we sent still works, so look in your junk and deleted mail too. We can send another in{' '}
                    {Duration.fromObject({minutes}, {locale: 'en-US'}).toHuman()}.
                </p>
            )}
            {spare ? (
                <p className="muted">
                    Many codes were asked for with <strong>{email}</strong> today. Enter the {spare.digits} digits from
                    the latest e-mail that has <strong>{SPARE_CODE_NAME}</strong> in its subject. It may be there
                    already.
                </p>
            ) : (
                <p className="muted">
                    We sent a {CODE_DIGITS}-digit code to <strong>{email}</strong>. It works for {CODE_MINUTES} minutes.
                </p>
            )}
            <form method="post" action={freshAction(`${path}/code`)}>
                <Field
                    label="Code"
                    name="code"
                    className={spare?.digits === LONG_CODE_DIGITS ? 'code long' : 'code'}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                    required
                    error={error}
                />
                <button type="submit" className="wide">
                    Continue
                </button>
            </form>
            <form method="post" action={freshAction(`${path}/new-code`)} className="alternatives">
                <button className="plain">Send a new code</button>
                <a className="button plain" href={path}>
                    Change address
                </a>
            </form>
        </Page>
    );
}
