import {id} from '@sevenish/contract';
import {string} from 'yup';
import {readPage} from '../database/paging';
import type {Restaurant} from '../features/restaurants/restaurants';
import {LogTable} from './moderating/logPage';
import {readLog} from './moderating/log';
import {queueLinks} from './moderating/menu';
import {countUnread} from './owning/menu';
import {Count, formatCount, Icon, TierChip} from './parts/labels';
import {Pager, Row} from './parts/lists';
import {Screen} from './parts/Screen';
import {ownerPath} from './paths';
import type {Reply, Visit} from './visit';

const RECENT_DECISIONS = 8;

async function moderatorsPart({context: {db}}: Visit) {
    const [queues, log] = await Promise.all([queueLinks(db), readLog(db, {}, {limit: RECENT_DECISIONS})]);
    return (
        <>
            <ul className="tiles">
                {queues.map(({href, label, icon, count}) => (
                    <li key={href}>
                        <a href={href} className={count ? 'waiting' : undefined}>
                            <Icon path={icon} />
                            {label} <strong>{formatCount(count)}</strong>
                        </a>
                    </li>
                ))}
            </ul>
            <LogTable title="Latest decisions" entries={log.items} />
        </>
    );
}

function ownPlaces({context, visitor, paging}: Visit) {
    const places = context.db('restaurants').whereRaw('owner_user_id = ?', [visitor.userId]);
    return readPage<Restaurant>(places, {direction: 'asc', columns: {name: string(), id: id()}}, paging);
}

export async function home(visit: Visit): Promise<Reply> {
    const {context, visitor} = visit;
    const places = await ownPlaces(visit);
    if (!visitor.moderates && visitor.placeCount === 1 && places.items[0]) {
        return {next: ownerPath(places.items[0])};
    }
    const unread = await Promise.all(places.items.map(place => countUnread(context, place)));
    return (
        <Screen title={visitor.moderates ? 'What’s waiting' : 'Your places'} wide={visitor.moderates}>
            {visitor.moderates && (await moderatorsPart(visit))}
            {visitor.moderates && visitor.placeCount > 0 && <h2>Your places</h2>}
            <ul className="rows">
                {places.items.map((place, index) => (
                    <Row key={place.id} href={ownerPath(place)} title={place.name} subtitle={place.address}>
                        <Count value={unread[index]} meaning="unread" />
                        <TierChip tier={place.tier} />
                    </Row>
                ))}
            </ul>
            <Pager page={places} />
        </Screen>
    );
}
