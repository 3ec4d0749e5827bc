import {isEqual, noop, without} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import {additionFor, isComing, type CalendarAddition, type Outing} from '../../entities/calendarAdditions';
import type {Core} from '../createCore';
import type {StoredValue} from '../session/userStorage';

export type Outcome = 'added' | 'present' | 'updated' | 'removed' | 'denied';

export function createCalendarService({platform: {calendar}, session}: Core) {
    const additions = createStore<CalendarAddition[]>(() => []);
    const underWay = new Map<string, Promise<Outcome>>();
    let stored: StoredValue<CalendarAddition[]> | undefined;

    session.join({
        async start({storage}) {
            stored = storage.value('calendar', 3);
            additions.setState(((await stored.read()) ?? []).filter(isComing), true);
        },
        wipe: () => additions.setState([], true),
    });

    async function record(change: (known: CalendarAddition[]) => CalendarAddition[]): Promise<void> {
        additions.setState(change, true);
        // The calendar has changed by now, so a full disk must not read as a failure to change it.
        await stored?.write(additions.getState()).catch(noop);
    }

    async function save(outing: Outing): Promise<Outcome> {
        const {entry} = outing;
        const earlier = additionFor(additions.getState(), outing);
        if (earlier) {
            const isCurrent = isEqual(earlier.entry, entry);
            if (isCurrent && (await calendar.has(earlier.entryId))) {
                return 'present';
            }
            if (!isCurrent && (await calendar.update(earlier.entryId, entry, earlier.entry))) {
                await record(known => [...without(known, earlier), {...outing, entryId: earlier.entryId}]);
                return 'updated';
            }
            await record(known => without(known, earlier));
        }
        const entryId = await calendar.add(entry);
        await record(known => [...known, {...outing, entryId}]);
        return 'added';
    }

    async function remove(addition: CalendarAddition): Promise<Outcome> {
        await calendar.remove(addition.entryId);
        await record(known => without(known, addition));
        return 'removed';
    }

    /** Asks for nothing. False when the entry has to stay. */
    async function withdraw(addition: CalendarAddition): Promise<boolean> {
        const isGone = await calendar.withdraw(addition.entryId, addition.entry).catch(() => false);
        const left = isGone ? [] : [{...addition, warned: true}];
        await record(known => known.flatMap(each => (each === addition ? left : [each])));
        return isGone;
    }

    /** Asks for access first. A second tap joins the first. */
    function run(key: string, change: () => Promise<Outcome>): Promise<Outcome> {
        const start = async () => ((await calendar.requestAccess()) ? change() : 'denied');
        const outcome = underWay.get(key) ?? start().finally(() => underWay.delete(key));
        underWay.set(key, outcome);
        return outcome;
    }

    return {
        additions,
        withdraw,
        save: (outing: Outing) => run(`${outing.id} ${outing.entry.startsAt}`, () => save(outing)),
        remove: (addition: CalendarAddition) => run(addition.entryId, () => remove(addition)),
    };
}

export type CalendarService = ReturnType<typeof createCalendarService>;
