import {readLog} from '../features/moderation';
import {listOwnPlaces} from '../features/places';
import {Icon} from '../platform/html/Icon';
import {ownerPath} from '../platform/http/addresses';
import {LogTable} from './moderating/logPage';
import {queueLinks} from './moderating/menu';
import {countUnread} from './owning/menu';
import {Count, formatCount, TierChip} from './parts/labels';
import {Pager, Row} from './parts/lists';
import {Screen} from './parts/Screen';
import type {Reply, RequestContext} from './requestContext';

const RECENT_DECISIONS = 8;

async function moderatorsPart(requestContext: RequestContext) {
    const {context, actor} = requestContext;
    const [queues, log] = await Promise.all([
        queueLinks(requestContext),
        readLog(context, actor, {}, {limit: RECENT_DECISIONS}),
    ]);
    return (
        <>
            <ul className="tiles">
                {queues.map(({href, label, icon, count}) => (
                    <li key={href}>
                        <a href={href} className={count ? 'waiting' : undefined}>
                            <Icon path={icon} />
                            <strong>{formatCount(count)}</strong> {label}
                        </a>
                    </li>
                ))}
            </ul>
            <LogTable title="Latest decisions" entries={log.items} />
        </>
    );
}

export async function home(requestContext: RequestContext): Promise<Reply> {
    const {context, actor} = requestContext;
    const places = await listOwnPlaces(context, actor, requestContext.paging);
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
