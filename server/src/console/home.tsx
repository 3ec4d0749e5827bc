import {id} from '@sevenish/contract';
import {string} from 'yup';
import {readPage} from '../platform/database/paging';
import type {PlaceRow} from '../features/places/placeQueries';
import {LogTable} from './moderating/logPage';
import {readLog} from '../features/moderation/logService';
import {queueLinks} from './moderating/menu';
import {countUnread} from './owning/menu';
import {Count, formatCount, Icon, TierChip} from './parts/labels';
import {Pager, Row} from './parts/lists';
import {Screen} from './parts/Screen';
import {ownerPath} from './paths';
import type {Reply, RequestContext} from './requestContext';

const RECENT_DECISIONS = 8;

async function moderatorsPart({context: {db}}: RequestContext) {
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

function ownPlaces({context, actor, paging}: RequestContext) {
    const places = context.db('restaurants').whereRaw('owner_user_id = ?', [actor.userId]);
    return readPage<PlaceRow>(places, {direction: 'asc', columns: {name: string(), id: id()}}, paging);
}

export async function home(requestContext: RequestContext): Promise<Reply> {
    const {context, actor} = requestContext;
    const places = await ownPlaces(requestContext);
    if (!actor.moderates && actor.placeCount === 1 && places.items[0]) {
        return {next: ownerPath(places.items[0])};
    }
    const unread = await Promise.all(places.items.map(place => countUnread(context, place)));
    return (
        <Screen title={actor.moderates ? 'What’s waiting' : 'Your places'} wide={actor.moderates}>
            {actor.moderates && (await moderatorsPart(requestContext))}
            {actor.moderates && actor.placeCount > 0 && <h2>Your places</h2>}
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
