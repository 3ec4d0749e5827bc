import type {ReactElement} from 'react';
import {Page} from './Page';

export const errorTitle = (status: number): string => (status === 404 ? 'Page not found' : 'That didn’t work');

export function ErrorPage({status, message}: {status: number; message: string}): ReactElement {
    return (
        <Page title={errorTitle(status)}>
            <p>{message}</p>
            <a className="button quiet" href="/">
                Go to the home page
            </a>
        </Page>
    );
}
