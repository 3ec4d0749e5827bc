import {id, instant, Refusal, type Page} from '@sevenish/contract';
import {compact, keyBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {ReactElement} from 'react';
import {readPage} from '../../database/paging';
import {decideAddition, listPendingPlaces} from '../../features/additions/review';
import {allAreas} from '../../features/areas/areas';
import {alreadyDecided} from '../../features/reports/alreadyDecided';
import {updateRestaurant, type RestaurantChanges} from '../../features/restaurants/editRestaurants';
import {
    lockRestaurants,
    restaurantsWithHours,
    type Restaurant,
    type RestaurantWithHours,
} from '../../features/restaurants/restaurants';
import {Decisions, Form, readDecision} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import {beginEdit, readPlace} from '../placeForms/editing';
import {BasicsFields, HoursFields, PositionFields} from '../placeForms/fields';
import {basicsForm, hoursForm, joinForms, positionForm} from '../placeForms/forms';
import type {Outcome, Visit} from '../visit';
import {AccountLink} from './links';
import {moderate} from './log';
import {countWaiting, FLAGGED_PLACE} from './menu';
import {PlaceFacts, PossibleDuplicate} from './PlaceSummary';

const QUEUE = {href: '/console/additions', label: 'Added places'};
const APPROVE = {approved: {label: 'Approve'}};
const REJECT = {rejected: {label: 'Reject', look: 'danger'}} as const;
const SETTLE = {keep: {label: 'Keep both'}, hide: {label: 'Hide this one', look: 'danger'}} as const;

const correctionsForm = joinForms(basicsForm, positionForm, hoursForm);

/** A decision keeps a place's row, but a correction replaces it. */
async function readAddition(db: Knex, placeId: string): Promise<RestaurantWithHours> {
    const place = await restaurantsWithHours(db).where({id: placeId}).first();
    if (!place) {
        throw new Refusal(
            'NOT_FOUND',
            'This place is no longer waiting. If its author corrected it, the new details are at the end of the queue.',
        );
    }
    return place;
}

async function queuePage(
    {context: {db}}: Visit,
    page: Page<Restaurant>,
    empty: ReactElement,
    decisionsOn: (place: Restaurant) => ReactElement,
): Promise<ReactElement> {
    const [areas, waiting, twins] = await Promise.all([
        allAreas(db),
        countWaiting(db),
        db<Restaurant>('restaurants').whereIn('id', compact(page.items.map(place => place.possibleDuplicateOf))),
    ]);
    const twinsById = keyBy(twins, twin => twin.id);
    const tabs = [
        {href: QUEUE.href, label: 'Pending', count: waiting.additions},
        {href: `${QUEUE.href}/duplicates`, label: 'Live duplicates', count: waiting.duplicates},
    ];
    function card(place: Restaurant) {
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

export async function queue(visit: Visit): Promise<ReactElement> {
    const empty = (
        <Empty title="No places are waiting">Places that diners add, or an import holds back, arrive here.</Empty>
    );
    return queuePage(visit, await listPendingPlaces(visit.context, visit.paging), empty, place => (
        <Decisions itemId={place.id} choices={place.areaId ? {...APPROVE, ...REJECT} : REJECT}>
            <a className="button quiet" href={`${QUEUE.href}/${place.id}`}>
                {place.areaId ? 'Correct first' : 'Set the area'}
            </a>
        </Decisions>
    ));
}

export async function duplicates(visit: Visit): Promise<ReactElement> {
    const flagged = visit.context.db('restaurants').whereRaw(FLAGGED_PLACE);
    const columns = {createdAt: instant(), id: id()};
    const page = await readPage<Restaurant>(flagged, {direction: 'asc', columns}, visit.paging);
    const empty = <Empty title="No duplicates to check">An import flags neighbours that share a name.</Empty>;
    return queuePage(visit, page, empty, place => <Decisions itemId={place.id} choices={SETTLE} />);
}

export async function editor({context: {db}, id: placeId}: Visit): Promise<ReactElement> {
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
    {context}: Visit,
    trx: Knex.Transaction,
    place: Restaurant,
    decision: 'approved' | 'rejected',
    corrections?: RestaurantChanges,
) {
    const approved = decision === 'approved';
    // A live place that kept its flag would come back among the duplicates.
    await decideAddition(context, trx, place.id, decision, approved ? {...corrections, possibleDuplicateOf: null} : {});
    return {
        news: `${corrections?.name ?? place.name} ${approved ? 'is live' : 'was rejected'}.`,
        log: {
            action: approved ? 'Approved a place' : 'Rejected a place',
            restaurantId: place.id,
            personId: place.createdBy,
        },
    };
}

export function decide(visit: Visit): Promise<Outcome> {
    const {itemId, decision} = readDecision(visit.form, ['approved', 'rejected']);
    return moderate(visit, async trx => conclude(visit, trx, await readAddition(trx, itemId), decision));
}

export function correct(visit: Visit): Promise<Outcome> {
    return moderate(visit, async trx => {
        const {before, changes} = await beginEdit(trx, visit.id, correctionsForm, visit.form);
        return {...(await conclude(visit, trx, before, 'approved', changes)), next: QUEUE.href};
    });
}

export function settle(visit: Visit): Promise<Outcome> {
    const {itemId, decision} = readDecision(visit.form, ['keep', 'hide']);
    const kept = decision === 'keep';
    return moderate(visit, async trx => {
        await lockRestaurants(trx, [itemId]);
        const place = await trx('restaurants').where({id: itemId}).whereRaw(FLAGGED_PLACE).first('name');
        if (!place) {
            throw alreadyDecided();
        }
        await updateRestaurant(trx, itemId, kept ? {possibleDuplicateOf: null} : {status: 'hidden'});
        return {
            news: `${place.name} ${kept ? 'stays live' : 'is hidden'}.`,
            log: {action: kept ? 'Kept a possible duplicate' : 'Hid a duplicate', restaurantId: itemId},
        };
    });
}
