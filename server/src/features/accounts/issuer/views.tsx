import type {ReactElement} from 'react';
import {Page} from '../../../platform/html/Page';

export function StartAgain(): ReactElement {
    return (
        <Page title="Let’s start again">
            <p className="muted">
                This sign-in has expired or isn’t valid. Close this page and sign in again from the Sevenish app.
            </p>
        </Page>
    );
}

/** Chrome opens an app only after a tap, so a visit to Apple or Google ends on a button. */
export function BackToApp({signedIn, href}: {signedIn: boolean; href: string}): ReactElement {
    return (
        <Page title={signedIn ? 'One more tap' : 'Sign-in cancelled'}>
            <p className="muted">{signedIn ? 'Continue to finish signing in.' : 'Nothing was shared with Sevenish.'}</p>
            <a className="button wide" href={href}>
                {signedIn ? 'Continue' : 'Back to Sevenish'}
            </a>
        </Page>
    );
}

export function ProviderFailed({reason, path}: {reason: string; path: string}): ReactElement {
    return (
        <Page title="That didn’t work" styles={['accounts.css']}>
            <p className="notice" role="alert">
                {reason}
            </p>
            <div className="actions">
                <a className="button" href={`${path}/email`}>
                    Sign in with e-mail
                </a>
                <a className="button quiet" href={path}>
                    Try again
                </a>
            </div>
        </Page>
    );
}
