export interface CalendarEntry {
    title: string;
    /** UTC, as `toISOString()` writes it. */
    startsAt: string;
    endsAt: string;
    location: string;
    notes: string;
}

export interface Calendar {
    /** Shows the system's permission prompt the first time. */
    requestAccess(): Promise<boolean>;
    /** Gives the new entry's id. Rejects with a message fit to show when no calendar can be written to. */
    add(entry: CalendarEntry): Promise<string>;
    /** False once the person has deleted that entry. */
    has(entryId: string): Promise<boolean>;
    /** Keeps notes that the person has changed since `written`. False when they deleted the entry or made it repeat. */
    update(entryId: string, entry: CalendarEntry, written: CalendarEntry): Promise<boolean>;
    /** Does nothing when the entry is gone already. */
    remove(entryId: string): Promise<void>;
    /** Removes it with no prompt. False when it stays: there is no access, or the person changed it since `written`. */
    withdraw(entryId: string, written: CalendarEntry): Promise<boolean>;
}
