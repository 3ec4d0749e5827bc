import {choice, parse, type AdditionRejection, type Page} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {
    approveAddition,
    getPendingPlace,
    listDuplicates,
    listPendingPlaces,
    rejectAddition,
    settleDuplicate,
    type PlaceToReview,
} from '../../features/additions';
import {allAreas} from '../../features/areas';
import type {PlaceRow} from '../../features/places';
import {countWaiting} from '../../features/stats';
import {OptionList} from '../parts/fields';
import {Decisions, Form, readDecision} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import {BasicsFields, HoursFields, PositionFields} from '../placeForms/fields';
import {basicsForm, hoursForm, joinForms, positionForm, readEdit} from '../placeForms/forms';
import type {Outcome, RequestContext} from '../requestContext';
import {AccountLink} from './links';
import {merge, MergeButton} from './merge';
import {PlaceFacts, PossibleDuplicate} from './PlaceSummary';

const QUEUE = {href: '/console/additions', label: 'Added places'};
const APPROVE = {approved: {label: 'Approve'}};
const REJECT = {rejected: {label: 'Reject', look: 'danger'}} as const;
const SETTLE = {keep: {label: 'Keep both'}, hide: {label: 'Hide this one', look: 'danger'}} as const;

const REJECTION_LABELS: Record<AdditionRejection, string> = {
    unconfirmed: 'Can’t confirm it',
    duplicate: 'Duplicate',
    closed: 'Closed down',
    unrelated: 'No food or drink',
    outside: 'Outside our areas',
    offensive: 'Offensive',
};

const correctionsForm = joinForms(basicsForm, positionForm, hoursForm);
const reasonSchema = choice(Object.keys(REJECTION_LABELS) as AdditionRejection[]).label('The reason');

function likeliestRejection({areaId, possibleDuplicateOf}: PlaceRow): AdditionRejection {
    if (possibleDuplicateOf) {
        return 'duplicate';
    }
    return areaId ? 'unconfirmed' : 'outside';
}

function PendingDecisions({place}: {place: PlaceRow}): ReactElement {
    return (
        <div className="verdicts">
            <Decisions itemId={place.id} choices={place.areaId ? APPROVE : {}}>
                <a className="button quiet" href={`${QUEUE.href}/${place.id}`}>
                    {place.areaId ? 'Correct first' : 'Set the area'}
                </a>
            </Decisions>
            <Decisions itemId={place.id} choices={REJECT}>
                <select
                    name="reason"
                    aria-label={`Reason to reject ${place.name}`}
                    defaultValue={likeliestRejection(place)}>
                    <OptionList options={REJECTION_LABELS} />
                </select>
            </Decisions>
        </div>
    );
}

async function queuePage(
    {context, actor}: RequestContext,
    page: Page<PlaceToReview>,
    empty: ReactElement,
    decisionsOn: (place: PlaceRow) => ReactElement,
    lead: string,
): Promise<ReactElement> {
    const [areas, waiting] = await Promise.all([allAreas(context.db), countWaiting(context, actor)]);
    const tabs = [
        {href: QUEUE.href, label: 'Pending', count: waiting.additions},
        {href: `${QUEUE.href}/duplicates`, label: 'Live duplicates', count: waiting.duplicates},
    ];
    function card({twin, ...place}: PlaceToReview) {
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
                {twin && (
                    <PossibleDuplicate place={place} twin={twin} areas={areas}>
                        <MergeButton kept={twin} gone={place} label="Merge into this one" />
                    </PossibleDuplicate>
                )}
                {decisionsOn(place)}
            </li>
        );
    }
    return (
        <Screen title={QUEUE.label} lead={lead}>
            <Tabs tabs={tabs} />
            <PagedList page={page} look="cards" empty={empty}>
                {card}
            </PagedList>
        </Screen>
    );
}

export async function queue(requestContext: RequestContext): Promise<ReactElement> {
    const page = await listPendingPlaces(requestContext.context, requestContext.actor, requestContext.paging);
    const empty = (
        <Empty title="No places are waiting">Places that diners add, or an import holds back, arrive here.</Empty>
    );
    const lead = 'If you reject a diner’s place, they see your reason.';
    return queuePage(requestContext, page, empty, place => <PendingDecisions place={place} />, lead);
}

export async function duplicates(requestContext: RequestContext): Promise<ReactElement> {
    const page = await listDuplicates(requestContext.context, requestContext.actor, requestContext.paging);
    const empty = <Empty title="No duplicates to check">Imported places that may be listed twice appear here.</Empty>;
    const lead = 'Diners see these places until you merge or hide them.';
    return queuePage(requestContext, page, empty, place => <Decisions itemId={place.id} choices={SETTLE} />, lead);
}

export async function editor({context, actor, id: placeId}: RequestContext): Promise<ReactElement> {
    const [{twin, ...place}, areas] = await Promise.all([
        getPendingPlace(context, actor, placeId),
        allAreas(context.db),
    ]);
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

/** A queue's cards can also post a merge, after which the moderator stays in the queue. */
function orMerge(act: (requestContext: RequestContext) => Promise<Outcome>): typeof act {
    return async requestContext =>
        requestContext.form.decision === 'merge'
            ? {confirmation: (await merge(requestContext)).confirmation}
            : act(requestContext);
}

async function decidePending({context, actor, form}: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(form, ['approved', 'rejected']);
    if (decision === 'approved') {
        const {name} = await approveAddition(context, actor, itemId);
        return {confirmation: `${name} is live.`};
    }
    const {name} = await rejectAddition(context, actor, itemId, parse(reasonSchema, form.reason));
    return {confirmation: `${name} was rejected.`};
}

export async function correct({context, actor, id, form}: RequestContext): Promise<Outcome> {
    const {name} = await approveAddition(context, actor, id, readEdit(correctionsForm, form));
    return {next: QUEUE.href, confirmation: `${name} is live.`};
}

async function settleFlagged({context, actor, form}: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(form, ['keep', 'hide']);
    const kept = decision === 'keep';
    const {name} = await settleDuplicate(context, actor, itemId, kept);
    return {confirmation: `${name} ${kept ? 'stays live' : 'is hidden'}.`};
}

export const decide = orMerge(decidePending);
export const settle = orMerge(settleFlagged);
