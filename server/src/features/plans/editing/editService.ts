import {
    defaultDeadline,
    formatMealDate,
    formatMove,
    isClosedThroughout,
    MEAL_MINUTES,
    offersTimes,
    Refusal,
    type InputOf,
    type PlanChanges,
} from '@sevenish/contract';
import {compact, isEqual} from 'es-toolkit';
import type {Actor, Context} from '../../../platform/context';
import {changeAsOrganiser} from '../changeService';
import {addLine, asGroupMember, tellOthers} from '../notices';
import type {PlanRow} from '../planQueries';
import {hoursAt, placeIn, possibleTimes, requireOpen, requireStillOn} from '../rules';
import type {StoredPlan} from '../tables';
import {closeOnTime} from '../voting/closingService';
import {savePlan} from './savePlan';
import {inOrder, inUtc, requireSensibleDeadline, requireSensibleTimes, startIn} from './times';
import {requireShowableWords} from './words';

interface Edit {
    changes: Partial<StoredPlan>;
    /** What the organiser did, to follow their name. */
    deed: string;
}

const allOf = new Intl.ListFormat('en');
const instantsOf = (times: {startsAt: string}[]) => times.map(({startsAt}) => startsAt);

function requireSomewhereOpen(plan: PlanRow, times: {startsAt: string}[]): void {
    const winner = placeIn(plan, plan.winnerId);
    const places = winner ? [winner] : plan.places;
    if (places.length > 0 && places.every(place => isClosedThroughout(hoursAt(place, times)))) {
        const subject = winner ? `${winner.name} isn’t` : 'None of the places is';
        throw Refusal.ofField('startsAt', `${subject} open for ${MEAL_MINUTES} minutes from then.`);
    }
}

/** A form may send back what it was given, so a value that is as it was asks for nothing. */
function timesWanted(plan: PlanRow, input: PlanChanges): {startsAt: string; times: string[]} {
    const given = inUtc(input.startsAt ?? plan.startsAt);
    const moved = given !== plan.startsAt;
    const offered = input.times && inOrder(input.times);
    if (!offered || (plan.state !== 'open' && isEqual(offered, instantsOf(plan.times)))) {
        return {startsAt: given, times: moved ? [given] : instantsOf(possibleTimes(plan))};
    }
    return {startsAt: moved || offered.includes(given) ? given : offered[0]!, times: offered};
}

function editTimes(context: Context, plan: PlanRow, input: PlanChanges): Edit | undefined {
    const wanted = timesWanted(plan, input);
    if (wanted.startsAt === plan.startsAt && isEqual(wanted.times, instantsOf(possibleTimes(plan)))) {
        return undefined;
    }
    requireSensibleTimes(context, wanted.startsAt, wanted.times);
    const start = startIn(plan.timeZone, wanted.startsAt);
    const times = wanted.times.map(time => startIn(plan.timeZone, time));
    requireSomewhereOpen(plan, times);
    if (times.length > 1) {
        requireOpen(plan);
        return {changes: {...start, times}, deed: 'changed the times on offer'};
    }
    if (offersTimes(plan)) {
        return {changes: {...start, times}, deed: `set the time to ${formatMealDate(start)}`};
    }
    // Times that were voted on stay, with their counts.
    return {changes: plan.times.length > 1 ? start : {...start, times}, deed: `moved it ${formatMove(plan, start)}`};
}

function editDeadline(context: Context, plan: PlanRow, input: PlanChanges, retimed?: Edit): Edit | undefined {
    const given = inUtc(input.closesAt ?? plan.closesAt);
    const times = instantsOf(retimed?.changes.times ?? plan.times);
    const isOvertaken = given === plan.closesAt && given > times[0]!;
    const closesAt = retimed && isOvertaken ? defaultDeadline(times[0]!, context.clock.now()) : given;
    // A deadline that only comes along with a new time is of no consequence once voting has closed.
    if (closesAt === plan.closesAt || (retimed && plan.state !== 'open')) {
        return undefined;
    }
    requireOpen(plan);
    requireSensibleDeadline(context, closesAt, times);
    return {changes: {closesAt}, deed: `set voting to close on ${formatMealDate(startIn(plan.timeZone, closesAt))}`};
}

function editWords(plan: PlanRow, {title = plan.title, note = plan.note}: PlanChanges): Edit[] {
    const edits: Edit[] = compact([
        title !== plan.title && {changes: {title}, deed: `renamed it “${title}”`},
        (note || null) !== plan.note && {
            changes: {note: note || null},
            deed: note ? `left a note: “${note}”` : 'removed the note',
        },
    ]);
    edits.forEach(({changes}) => requireShowableWords(changes));
    return edits;
}

export function updatePlan(context: Context, actor: Actor, input: InputOf<'updatePlan'>): Promise<void> {
    return changeAsOrganiser(context, actor, input.id, async change => {
        const {plan, me} = change;
        requireStillOn(context, plan);
        const retimed = editTimes(context, plan, input);
        const deadline = editDeadline(context, plan, input, retimed);
        const edits = compact([retimed, deadline, ...editWords(plan, input)]);
        if (edits.length === 0) {
            return;
        }
        const changes: Edit['changes'] = Object.assign({}, ...edits.map(edit => edit.changes));
        // A vote that closed early keeps its deadline, which the meal may now come before.
        const [closesAt] = inOrder([changes.closesAt ?? plan.closesAt, changes.startsAt ?? plan.startsAt]);
        const saved = await savePlan(change, {...changes, closesAt});
        if (deadline) {
            await closeOnTime(saved);
        }
        const deeds = allOf.format(edits.map(({deed}) => deed));
        await addLine(saved, deeds, asGroupMember(me));
        await tellOthers(saved, {kind: retimed ? 'move' : 'change', body: `${me.displayName} ${deeds}`});
    });
}
