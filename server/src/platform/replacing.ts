import {Refusal} from '@sevenish/contract';
import {isEqual} from 'es-toolkit';

interface Replacement<T> {
    stored: T | null | undefined;
    /** The value that the sender's form started from: null if there was none, undefined if the sender didn't say. */
    replaces: T | null | undefined;
    sent: T;
}

export function outdatedForm(): Refusal {
    const message = 'You’ve changed this on another phone, so nothing was saved.';
    return new Refusal('CONFLICT', message, {replaces: message});
}

/** Refuses to overwrite what the sender hasn't seen. A resend finds its own values stored, and passes. */
export function checkReplacement<T>({stored, replaces, sent}: Replacement<T>): void {
    if (stored && replaces !== undefined && !isEqual(stored, replaces) && !isEqual(stored, sent)) {
        throw outdatedForm();
    }
}
