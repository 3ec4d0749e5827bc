import {ACCOUNT_PAGES} from '@sevenish/contract';
import type {ReactElement, ReactNode} from 'react';
import {Page} from '../../platform/html/Page';
import type {Operator} from '../../platform/operator';

interface Props {
    title: string;
    operator: Operator;
    children: ReactNode;
}

export function LegalPage({title, operator, children}: Props): ReactElement {
    return (
        <Page title={title} styles={['accounts.css']}>
            {children}
            <footer>
                <p>
                    This service is run by {operator.name}. Write to{' '}
                    <a href={`mailto:${operator.email}`}>{operator.email}</a> with any question, complaint or request.
                </p>
                <nav className="alternatives" aria-label="Related pages">
                    <a className="button plain" href={ACCOUNT_PAGES.terms}>
                        Terms of use
                    </a>
                    <a className="button plain" href={ACCOUNT_PAGES.privacy}>
                        Privacy
                    </a>
                    <a className="button plain" href={ACCOUNT_PAGES.deletion}>
                        Delete account
                    </a>
                </nav>
            </footer>
        </Page>
    );
}
