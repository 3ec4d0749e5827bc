import {id, instant, Refusal, type Page} from '@sevenish/contract';
import {compact, keyBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {ReactElement} from 'react';
import {readPage} from '../../platform/database/paging';
import {decideAddition, listPendingPlaces} from '../../features/additions/reviewService';
import {allAreas} from '../../features/areas/areaQueries';
import {alreadyDecided} from '../../features/moderation/moderator';
import {updatePlace, type PlaceChanges} from '../../features/places/editing/editQueries';
import {lockPlaces, placesWithHours, type PlaceRow, type PlaceWithHours} from '../../features/places/placeQueries';
import {Decisions, Form, readDecision} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import {beginEdit, readPlace} from '../placeForms/editing';
import {BasicsFields, HoursFields, PositionFields} from '../placeForms/fields';
import {basicsForm, hoursForm, joinForms, positionForm} from '../placeForms/forms';
import type {Outcome, RequestContext} from '../requestContext';
import {AccountLink} from './links';
import {moderate} from '../../features/moderation/logService';
import {countWaiting, FLAGGED_PLACE} from './menu';
import {PlaceFacts, PossibleDuplicate} from './PlaceSummary';

const QUEUE = {href: '/console/additions', label: 'Added places'};
const APPROVE = {approved: {label: 'Approve'}};
const REJECT = {rejected: {label: 'Reject', look: 'danger'}} as const;
const SETTLE = {keep: {label: 'Keep both'}, hide: {label: 'Hide this one', look: 'danger'}} as const;

const correctionsForm = joinForms(basicsForm, positionForm, hoursForm);

/** A decision keeps a place's row, but a correction replaces it. */
async function readAddition(db: Knex, placeId: string): Promise<PlaceWithHours> {
    const place = await placesWithHours(db).where({id: placeId}).first();
    if (!place) {
        throw new Refusal(
            'NOT_FOUND',
            'This place is no longer waiting. If its author corrected it, the new details are at the end of the queue.',
        );
    }
    return place;
}

async function queuePage(
    {context: {db}}: RequestContext,
    page: Page<PlaceRow>,
    empty: ReactElement,
    decisionsOn: (place: PlaceRow) => ReactElement,
): Promise<ReactElement> {
    const [areas, waiting, twins] = await Promise.all([
        allAreas(db),
        countWaiting(db),
        db<PlaceRow>('restaurants').whereIn('id', compact(page.items.map(place => place.possibleDuplicateOf))),
    ]);
    const twinsById = keyBy(twins, twin => twin.id);
    const tabs = [
        {href: QUEUE.href, label: 'Pending', count: waiting.additions},
        {href: `${QUEUE.href}/duplicates`, label: 'Live duplicates', count: waiting.duplicates},
    ];
    function card(place: PlaceRow) {
        const twin = place.possibleDuplicateOf && twinsById[place.possibleDuplicateOf];
        return (
            <li className="pair">
                <div>
                    <h2>{place.name}</h2>
                    <small>
                        {place.source ? 'Imported' : 'Added'} <Ago at={place.createdAt} /> {place.createdBy && 'by '}
                        <AccountLink id={place.createdBy} name="a diner" />
                    </small>
                    <PlaceFacts place={place} areas={areas} />
                </div>
                {twin && <PossibleDuplicate place={place} twin={twin} areas={areas} />}
                {decisionsOn(place)}
            </li>
        );
    }
    return (
        <Screen title={QUEUE.label}>
            <Tabs tabs={tabs} />
            <PagedList page={page} look="cards" empty={empty}>
                {card}
            </PagedList>
        </Screen>
    );
}

export async function queue(requestContext: RequestContext): Promise<ReactElement> {
    const empty = (
        <Empty title="No places are waiting">Places that diners add, or an import holds back, arrive here.</Empty>
    );
    return queuePage(
        requestContext,
        await listPendingPlaces(requestContext.context, requestContext.paging),
        empty,
        place => (
            <Decisions itemId={place.id} choices={place.areaId ? {...APPROVE, ...REJECT} : REJECT}>
                <a className="button quiet" href={`${QUEUE.href}/${place.id}`}>
                    {place.areaId ? 'Correct first' : 'Set the area'}
                </a>
            </Decisions>
        ),
    );
}

export async function duplicates(requestContext: RequestContext): Promise<ReactElement> {
    const flagged = requestContext.context.db('restaurants').whereRaw(FLAGGED_PLACE);
    const columns = {createdAt: instant(), id: id()};
    const page = await readPage<PlaceRow>(flagged, {direction: 'asc', columns}, requestContext.paging);
    const empty = <Empty title="No duplicates to check">An import flags neighbours that share a name.</Empty>;
    return queuePage(requestContext, page, empty, place => <Decisions itemId={place.id} choices={SETTLE} />);
}

export async function editor({context: {db}, id: placeId}: RequestContext): Promise<ReactElement> {
    const [place, areas] = await Promise.all([readAddition(db, placeId), allAreas(db)]);
    if (place.status !== 'pending') {
        throw alreadyDecided();
    }
    const twin = place.possibleDuplicateOf && (await readPlace(db, place.possibleDuplicateOf));
    return (
        <Screen title={place.name} back={QUEUE}>
            {twin && <PossibleDuplicate place={place} twin={twin} areas={areas} />}
            <Form stored={correctionsForm.fill(place)} submit="Save and approve">
                <BasicsFields />
                <PositionFields areas={areas} />
                <h2>Hours</h2>
                <HoursFields />
            </Form>
        </Screen>
    );
}

async function conclude(
    {context}: RequestContext,
    trx: Knex.Transaction,
    place: PlaceRow,
    decision: 'approved' | 'rejected',
    corrections?: PlaceChanges,
) {
    const approved = decision === 'approved';
    // A live place that kept its flag would come back among the duplicates.
    await decideAddition(context, trx, place.id, decision, approved ? {...corrections, possibleDuplicateOf: null} : {});
    return {
        confirmation: `${corrections?.name ?? place.name} ${approved ? 'is live' : 'was rejected'}.`,
        log: {
            action: approved ? 'Approved a place' : 'Rejected a place',
            restaurantId: place.id,
            personId: place.createdBy,
        },
    };
}

export function decide(requestContext: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(requestContext.form, ['approved', 'rejected']);
    return moderate(requestContext, async trx =>
        conclude(requestContext, trx, await readAddition(trx, itemId), decision),
    );
}

export function correct(requestContext: RequestContext): Promise<Outcome> {
    return moderate(requestContext, async trx => {
        const {before, changes} = await beginEdit(trx, requestContext.id, correctionsForm, requestContext.form);
        return {...(await conclude(requestContext, trx, before, 'approved', changes)), next: QUEUE.href};
    });
}

export function settle(requestContext: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(requestContext.form, ['keep', 'hide']);
    const kept = decision === 'keep';
    return moderate(requestContext, async trx => {
        await lockPlaces(trx, [itemId]);
        const place = await trx('restaurants').where({id: itemId}).whereRaw(FLAGGED_PLACE).first('name');
        if (!place) {
            throw alreadyDecided();
        }
        await updatePlace(trx, itemId, kept ? {possibleDuplicateOf: null} : {status: 'hidden'});
        return {
            confirmation: `${place.name} ${kept ? 'stays live' : 'is hidden'}.`,
            log: {action: kept ? 'Kept a possible duplicate' : 'Hid a duplicate', restaurantId: itemId},
        };
    });
}
