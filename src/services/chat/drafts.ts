import {debounce, noop, pickBy} from 'es-toolkit';
import type {StoredValue, UserStorage} from '../session/userStorage';

const SAVE_AFTER_MS = 500;

type Texts = Partial<Record<string, string>>;

/** What was typed in each thread and not yet sent, so that leaving a thread loses nothing. */
export function createDrafts() {
    let texts: Texts = {};
    let stored: StoredValue<Texts> | undefined;
    const saveSoon = debounce(() => stored?.write(pickBy(texts, Boolean)).catch(noop), SAVE_AFTER_MS);

    return {
        read: (conversationId: string) => texts[conversationId] ?? '',

        write(conversationId: string, text: string) {
            texts[conversationId] = text;
            saveSoon();
            // A draft that outlived its sending would come back, and be sent twice.
            if (text === '') {
                saveSoon.flush();
            }
        },

        async start({storage}: {storage: UserStorage}) {
            stored = storage.unsentValue('drafts', 1);
            texts = (await stored.read()) ?? {};
        },

        wipe() {
            saveSoon.flush();
            texts = {};
        },
    };
}
