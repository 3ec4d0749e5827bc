export interface CalendarEntry {
    title: string;
    /** UTC, as `toISOString()` writes it. */
    startsAt: string;
    endsAt: string;
    location: string;
    notes: string;
}

/** An entry as it is in the calendar now, where the person may have changed it. */
export interface FoundEntry extends CalendarEntry {
    id: string;
    repeats: boolean;
    hasAlert: boolean;
}

export interface EntryToWrite extends CalendarEntry {
    /** How long before the start to alert. If omitted, the entry keeps its alerts. */
    alertMinutes?: number;
}

/** Without calendar access, every method but the first two rejects. */
export interface Calendar {
    /** Shows the system's permission prompt the first time. */
    requestAccess(): Promise<boolean>;
    hasAccess(): Promise<boolean>;
    /** Gives the new entry's id. Rejects with a message fit to show when no calendar can be written to. */
    add(entry: EntryToWrite): Promise<string>;
    /** Null once the person has deleted that entry. */
    read(entryId: string): Promise<FoundEntry | null>;
    list(from: Date, to: Date): Promise<FoundEntry[]>;
    /** Only for an existing entry that doesn't repeat. A series would be moved to this one date. */
    update(entryId: string, entry: EntryToWrite): Promise<void>;
    /** Does nothing when the entry is gone already. */
    remove(entryId: string): Promise<void>;
}
