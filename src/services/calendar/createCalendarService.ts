import {noop, omit, pickBy} from 'es-toolkit';
import {createStore} from 'zustand';
import type {CalendarEntry} from '../../definitions/Calendar';
import type {Core} from '../createCore';
import type {StoredValue} from '../session/userStorage';

type Outcome = 'added' | 'present' | 'denied';

/** What this app has put in the phone's calendar, by `calendarKey`. */
type Additions = Record<string, {entryId: string; endsAt: string}>;

/** Something that moves to another time or place can be added again. */
export function calendarKey(id: string, {startsAt, location}: CalendarEntry): string {
    return [id, startsAt, location].join(' ');
}

export function createCalendarService({platform: {calendar}, session}: Core) {
    const additions = createStore<Additions>(() => ({}));
    const underWay = new Map<string, Promise<Outcome>>();
    let stored: StoredValue<Additions> | undefined;

    session.join({
        async start({storage}) {
            stored = storage.value('calendar', 1);
            const coming = pickBy((await stored.read()) ?? {}, ({endsAt}) => Date.parse(endsAt) > Date.now());
            additions.setState(coming as Additions, true);
        },
        wipe: () => additions.setState({}, true),
    });

    async function addUnlessPresent(key: string, entry: CalendarEntry): Promise<Outcome> {
        if (!(await calendar.requestAccess())) {
            return 'denied';
        }
        const earlier = additions.getState()[key];
        if (earlier && (await calendar.has(earlier.entryId))) {
            return 'present';
        }
        additions.setState(known => omit(known, [key]), true);
        additions.setState({[key]: {entryId: await calendar.add(entry), endsAt: entry.endsAt}});
        // The entry exists by now, so a full disk must not read as a failure to add it.
        await stored?.write(additions.getState()).catch(noop);
        return 'added';
    }

    return {
        additions,

        add(key: string, entry: CalendarEntry): Promise<Outcome> {
            const outcome = underWay.get(key) ?? addUnlessPresent(key, entry).finally(() => underWay.delete(key));
            underWay.set(key, outcome);
            return outcome;
        },
    };
}
