import {mdiCalendarStar, mdiMapSearchOutline, mdiShieldCheckOutline, mdiVoteOutline} from '@mdi/js';
import type {ReactElement} from 'react';
import {Icon} from '../../platform/html/Icon';
import {CONSOLE_PATH} from '../../platform/http/addresses';
import type {Operator} from '../../platform/operator';
import {StoreLinks} from '../StoreLinks';
import {LegalPage} from './LegalPage';

const FEATURES = [
    {icon: mdiMapSearchOutline, title: 'Find what’s open', detail: 'Search nearby by food, diet or time.'},
    {icon: mdiCalendarStar, title: 'See what’s on', detail: 'Specials and events, straight from restaurants.'},
    {icon: mdiVoteOutline, title: 'Vote with friends', detail: 'Guests can vote from a link, without the app.'},
    {icon: mdiShieldCheckOutline, title: 'Stay private', detail: 'No trackers, and no record of where you are.'},
];

export function Home({operator}: {operator: Operator}): ReactElement {
    return (
        <LegalPage title="Find a place. Agree on it. Go." operator={operator}>
            <p>Sevenish is a free phone app for deciding where to eat.</p>
            <ul className="features">
                {FEATURES.map(({icon, title, detail}) => (
                    <li key={title}>
                        <Icon path={icon} />
                        <span>
                            <strong>{title}</strong> {detail}
                        </span>
                    </li>
                ))}
            </ul>
            <StoreLinks />
            <h2>Run a restaurant?</h2>
            <p className="muted">Claim it in the app to keep its hours right and reply to ratings.</p>
            <a className="button quiet" href={CONSOLE_PATH}>
                Sign in as an owner or moderator
            </a>
        </LegalPage>
    );
}
