import type {ReactElement, ReactNode} from 'react';
import {Field} from '../../../platform/html/Field';
import {Page} from '../../../platform/html/Page';
import {CODE_DIGITS, CODE_MINUTES} from './codeService';

const STYLES = ['accounts.css'];

interface FormProps {
    /** Where the two pages are mounted. */
    path: string;
    email?: string;
    error?: string;
}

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
            <form method="post" action={path}>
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

export function CodeForm({path, email, error, resent}: FormProps & {resent?: boolean}): ReactElement {
    return (
        <Page title="Check your e-mail" styles={STYLES}>
            {resent && (
                <p className="notice good" role="status">
                    A new code is on its way.
                </p>
            )}
            <p className="muted">
                We sent a {CODE_DIGITS}-digit code to <strong>{email}</strong>. It works for {CODE_MINUTES} minutes.
            </p>
            <form method="post" action={`${path}/code`}>
                <Field
                    label="Code"
                    name="code"
                    className="code"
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
            <form method="post" action={`${path}/new-code`} className="alternatives">
                <button className="plain">Send a new code</button>
                <a className="button plain" href={path}>
                    Change address
                </a>
            </form>
        </Page>
    );
}
