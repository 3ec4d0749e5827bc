import {POST_LIMITS} from '@sevenish/contract';
import {isEqual, Mutex, noop, unionBy} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {CalendarEntry, FoundEntry} from '../../definitions/Calendar';
import {
    additionFor,
    alertMinutesFor,
    isAsWritten,
    isComing,
    isFollowed,
    mergeEntry,
    spanAround,
    type CalendarAddition,
    type Outing,
} from '../../entities/calendarAdditions';
import {isMarked, recognise, withMark, withoutMark} from '../../entities/calendarMarks';
import type {Core} from '../createCore';
import type {StoredValue} from '../session/userStorage';

export type Outcome = 'added' | 'present' | 'updated' | 'removed' | 'denied';

/** The outcome of an automatic change. Undefined when there is nothing to report. */
export type Result = 'done' | 'failed' | undefined;

/** Writes outings to the phone's calendar, and remembers what it wrote. */
export function createCalendarService({platform: {calendar}, session}: Core) {
    const additions = createStore<CalendarAddition[]>(() => []);
    const taps = new Map<string, Promise<Outcome>>();
    const turn = new Mutex();
    let stored: StoredValue<CalendarAddition[]> | undefined;
    let userId = '';
    let hasRecord = true;

    session.join({
        async start(person) {
            userId = person.userId;
            stored = person.storage.value('calendar', 3);
            const known = await stored.read();
            hasRecord = known !== null;
            additions.setState(known?.filter(each => isComing(each) || isFollowed(each)) ?? [], true);
        },
        wipe: () => additions.setState([], true),
    });

    async function inTurn<T>(work: () => Promise<T>): Promise<T> {
        await turn.acquire();
        return work().finally(() => turn.release());
    }

    async function record(change: (known: CalendarAddition[]) => CalendarAddition[]): Promise<void> {
        additions.setState(change, true);
        // The calendar has changed by now, so a full disk must not read as a failure to change it.
        await stored?.write(additions.getState()).catch(noop);
    }

    const forget = (addition: CalendarAddition) => record(known => known.filter(each => each !== addition));
    const amend = (addition: CalendarAddition, changes: Partial<CalendarAddition>) =>
        record(known => known.map(each => (each === addition ? {...each, ...changes} : each)));
    const adopt = (found: CalendarAddition[]) => record(known => unionBy(known, found, ({entryId}) => entryId));

    /** Returns false if nothing visible changed. */
    async function rewrite(addition: CalendarAddition, found: FoundEntry, latest: CalendarEntry): Promise<boolean> {
        const merged = mergeEntry(withoutMark(found), addition.entry, latest);
        const alert = !isMarked(found) && !found.hasAlert && {alertMinutes: alertMinutesFor(merged)};
        await calendar.update(found.id, {...withMark(merged, {...addition, entry: latest}, userId), ...alert});
        return !isEqual(merged, withoutMark(found));
    }

    /** An entry that has lost its mark, or never had one, is known by its title and start. */
    async function findUnrecorded(outing: Outing): Promise<CalendarAddition | undefined> {
        const {title, startsAt} = outing.entry;
        const nearby = await calendar.list(...spanAround(Date.parse(startsAt)));
        const twin = nearby.find(found => !isMarked(found) && found.title === title && found.startsAt === startsAt);
        const own = nearby.flatMap(found => recognise(found, userId) ?? []);
        await adopt(twin ? [...own, {...outing, entryId: twin.id}] : own);
        return additionFor(additions.getState(), outing);
    }

    /** A screen's copy of an outing may be old, so only what the server has confirmed changes an entry. */
    async function save(outing: Outing): Promise<Outcome> {
        const earlier = additionFor(additions.getState(), outing) ?? (await findUnrecorded(outing));
        const found = earlier && (await calendar.read(earlier.entryId));
        if (found && !earlier.missed) {
            return 'present';
        }
        const entry = earlier?.missed ?? outing.entry;
        if (found && !found.repeats) {
            await rewrite(earlier, found, entry);
            await amend(earlier, {entry, missed: undefined});
            return 'updated';
        }
        if (earlier) {
            await forget(earlier);
        }
        const marked = withMark(entry, {...outing, entry}, userId);
        const entryId = await calendar.add({...marked, alertMinutes: alertMinutesFor(entry)});
        await adopt([{...outing, entry, entryId}]);
        return 'added';
    }

    async function remove(addition: CalendarAddition): Promise<Outcome> {
        await calendar.remove(addition.entryId);
        await forget(addition);
        return 'removed';
    }

    /** Finds a former session's entries, forgets those that the person deleted, and marks any that lack a mark. */
    async function review(): Promise<void> {
        const mayLook = (!hasRecord || additions.getState().length > 0) && (await calendar.hasAccess());
        if (!hasRecord) {
            const all = mayLook ? await calendar.list(...spanAround(Date.now(), POST_LIMITS.daysAhead)) : [];
            await adopt(all.flatMap(found => recognise(found, userId) ?? []));
            hasRecord = true;
        }
        for (const addition of mayLook ? additions.getState() : []) {
            const found = await calendar.read(addition.entryId);
            if (!found) {
                await forget(addition);
            } else if (!isMarked(found) && !found.repeats && isComing(addition)) {
                await rewrite(addition, found, addition.entry).catch(noop);
            }
        }
    }

    async function follow(addition: CalendarAddition, entry: CalendarEntry): Promise<Result> {
        const found = await calendar.read(addition.entryId).catch(noop);
        const changed = found && !found.repeats ? await rewrite(addition, found, entry).catch(noop) : undefined;
        if (changed === undefined && !isEqual(entry, addition.entry)) {
            await amend(addition, {missed: entry});
            return 'failed';
        }
        await amend(addition, {entry, missed: undefined});
        return changed ? 'done' : undefined;
    }

    /** An entry that the person has changed is theirs, and stays. */
    async function withdraw(addition: CalendarAddition): Promise<Result> {
        const found = await calendar.read(addition.entryId).catch(noop);
        const isOurs = found && !found.repeats && isAsWritten(withoutMark(found), addition.entry);
        if (isOurs && (await remove(addition).catch(noop))) {
            return 'done';
        }
        await amend(addition, {warned: true});
        return 'failed';
    }

    /** Asks for access first. A second tap joins the first. */
    function onTap(key: string, change: () => Promise<Outcome>): Promise<Outcome> {
        const start = async () => ((await calendar.requestAccess()) ? inTurn(change) : 'denied');
        const outcome = taps.get(key) ?? start().finally(() => taps.delete(key));
        taps.set(key, outcome);
        return outcome;
    }

    /** Never asks for access. Does nothing if a tap, another check or a sign-out has dealt with the entry meanwhile. */
    function unasked(addition: CalendarAddition, change: () => Promise<Result>): Promise<Result> {
        return inTurn(async () => (additions.getState().includes(addition) ? change() : undefined));
    }

    return {
        additions,
        save: (outing: Outing) => onTap(`${outing.id} ${outing.entry.startsAt}`, () => save(outing)),
        remove: (addition: CalendarAddition) => onTap(addition.entryId, () => remove(addition)),
        review: () => inTurn(review).catch(noop),
        follow: (addition: CalendarAddition, entry: CalendarEntry) => unasked(addition, () => follow(addition, entry)),
        withdraw: (addition: CalendarAddition) => unasked(addition, () => withdraw(addition)),
        settle: (addition: CalendarAddition) => inTurn(() => amend(addition, {settled: true})),
    };
}

export type CalendarService = ReturnType<typeof createCalendarService>;
