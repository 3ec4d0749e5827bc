import type {ReactElement} from 'react';
import {CONSOLE_PATH} from '../../platform/http/addresses';
import type {Operator} from '../../platform/operator';
import {StoreLinks} from '../StoreLinks';
import {LegalPage} from './LegalPage';

export function Home({operator}: {operator: Operator}): ReactElement {
    return (
        <LegalPage title="Find a place. Agree on it. Go." operator={operator}>
            <p>
                Sevenish is a free phone app in which friends find an open restaurant, see what’s on nearby and vote on
                where to eat. It has no trackers, and never stores where you are.
            </p>
            <StoreLinks />
            <a className="button quiet wide" href={CONSOLE_PATH}>
                Sign in as an owner or moderator
            </a>
        </LegalPage>
    );
}
