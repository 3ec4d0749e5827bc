import {mdiMagnify} from '@mdi/js';
import {formatDistance, id as idField, metersBetween, parse, type Area} from '@sevenish/contract';
import {compact, pickBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {allAreas} from '../../features/areas';
import {
    findPlaces,
    getAnyPlace,
    listLookalikes,
    mergePlaces,
    placeFinderSchema,
    type PlaceRow,
    type PlaceWithHours,
} from '../../features/places';
import {TextField} from '../parts/fields';
import {Decisions, readDecision, SearchForm} from '../parts/Form';
import {TierChip} from '../parts/labels';
import {Empty, PagedList, Row} from '../parts/lists';
import type {Outcome, RequestContext} from '../requestContext';
import {PlaceLink} from './links';
import {PLACES, PlaceScreen} from './PlaceScreen';
import {PlaceFacts, StatusChip} from './PlaceSummary';

const otherPlaceId = idField().label('The other place');

/** Posts to the page that it is on, whose route hands it to `merge`. */
export function MergeButton({kept, gone, label}: {kept: PlaceRow; gone: PlaceRow; label: string}): ReactElement | null {
    const question = `Merge ${gone.name} into ${kept.name}? This can’t be undone.`;
    return kept.status === 'live' && !gone.mergedInto ? (
        <Decisions itemId={gone.id} choices={{merge: {label, question}}}>
            <input type="hidden" name="into" value={kept.id} />
        </Decisions>
    ) : null;
}

function Candidate({place, other, areas}: {place: PlaceWithHours; other: PlaceRow; areas: Area[]}): ReactElement {
    return (
        <section className="twin candidate">
            <h2>
                <PlaceLink {...place} /> <StatusChip status={place.status} /> <TierChip tier={place.tier} />
            </h2>
            <PlaceFacts place={place} areas={areas} />
            <MergeButton kept={place} gone={other} label="Keep this one" />
        </section>
    );
}

async function sideBySide({context, actor}: RequestContext, place: PlaceWithHours, otherId: string) {
    const [other, areas] = await Promise.all([getAnyPlace(context, actor, otherId), allAreas(context.db)]);
    return (
        <>
            <p className="hint">
                These are {formatDistance(metersBetween(place, other))} apart. The place you choose keeps its name and
                pin, and takes each other detail from the more reliable source. It gains the other’s ratings, photos,
                saves, plans, posts and owner, and old links lead to it.
            </p>
            <div className="pair">
                <Candidate place={place} other={other} areas={areas} />
                <Candidate place={other} other={place} areas={areas} />
            </div>
        </>
    );
}

async function chooser({context, actor, query, paging}: RequestContext, place: PlaceRow) {
    const search = parse(placeFinderSchema, pickBy(query, Boolean));
    const isSearch = Boolean(search.name ?? search.street);
    const {items, nextCursor} = isSearch
        ? await findPlaces(context, actor, search, paging)
        : {items: await listLookalikes(context, actor, place), nextCursor: null};
    const empty = (
        <Empty icon={mdiMagnify} title={isSearch ? 'No other place matches' : 'Nothing nearby looks the same'}>
            Search for part of the other listing’s name or street.
        </Empty>
    );
    return (
        <>
            <p className="hint">If this place is listed twice, choose the other listing to compare them.</p>
            <SearchForm>
                <TextField name="name" label="Name" type="search" />
                <TextField name="street" label="Street" type="search" />
            </SearchForm>
            <PagedList page={{items: items.filter(({id}) => id !== place.id), nextCursor}} look="rows" empty={empty}>
                {other => (
                    <Row
                        href={`${PLACES.href}/${place.id}/merge?with=${other.id}`}
                        title={other.name}
                        subtitle={compact([other.address, `${formatDistance(metersBetween(place, other))} away`]).join(
                            ' · ',
                        )}>
                        {other.status !== 'live' && <StatusChip status={other.status} />}
                    </Row>
                )}
            </PagedList>
        </>
    );
}

export async function page(requestContext: RequestContext): Promise<ReactElement> {
    const {context, actor, id, query} = requestContext;
    const place = await getAnyPlace(context, actor, id);
    const otherId = parse(otherPlaceId, query.with);
    return (
        <PlaceScreen place={place}>
            {await (otherId ? sideBySide(requestContext, place, otherId) : chooser(requestContext, place))}
        </PlaceScreen>
    );
}

export async function merge({context, actor, form}: RequestContext): Promise<Outcome> {
    const goneId = readDecision(form, ['merge']).itemId;
    const keptId = parse(otherPlaceId.required(), form.into);
    const {name} = await mergePlaces(context, actor, {keptId, goneId});
    return {next: `${PLACES.href}/${keptId}`, confirmation: `${name} is now one place.`};
}
