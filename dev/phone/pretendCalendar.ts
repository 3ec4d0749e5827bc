import type {Calendar, EntryToWrite, FoundEntry} from '../../src/definitions/Calendar';

type KeptEntry = EntryToWrite & {id: string; repeats?: boolean};

export interface CalendarState {
    calendarAllowed: boolean;
    calendar: KeptEntry[];
}

interface Store {
    getState(): CalendarState;
    setState(change: Pick<CalendarState, 'calendar'>): void;
}

function toFound({alertMinutes, repeats = false, ...entry}: KeptEntry): FoundEntry {
    return {...entry, repeats, hasAlert: alertMinutes !== undefined};
}

/** The phone's calendar, for the preview and the screen tests. */
export function pretendCalendar(store: Store): Calendar {
    const hasAccess = async () => store.getState().calendarAllowed;

    function entries() {
        if (!store.getState().calendarAllowed) {
            throw new Error('unauthorized to access calendar');
        }
        return store.getState().calendar;
    }

    return {
        requestAccess: hasAccess,
        hasAccess,
        async add(entry) {
            const id = crypto.randomUUID();
            store.setState({calendar: [...entries(), {...entry, id}]});
            return id;
        },
        async read(entryId) {
            const entry = entries().find(({id}) => id === entryId);
            return entry ? toFound(entry) : null;
        },
        list: async (from, to) =>
            entries()
                .filter(({startsAt, endsAt}) => new Date(startsAt) < to && new Date(endsAt) >= from)
                .map(toFound),
        async update(entryId, entry) {
            store.setState({calendar: entries().map(old => (old.id === entryId ? {...old, ...entry} : old))});
        },
        async remove(entryId) {
            store.setState({calendar: entries().filter(({id}) => id !== entryId)});
        },
    };
}
