import {delay} from 'es-toolkit';
import type {Navigator} from '../../definitions/Navigator';

// iOS may never report the closing of a popup that it refused to present.
const LONGEST_WAIT_MS = 1500;

/** The sheets and dialogs that are open, on any screen. */
export function createPopups() {
    const open = new Set<{close(): void; gone: Promise<void>}>();
    let closing: Promise<void> | undefined;

    async function closeAll() {
        // The loop also reaches a dialog that was queued behind the one before.
        for (const popup of open) {
            popup.close();
            await Promise.race([popup.gone, delay(LONGEST_WAIT_MS)]);
            open.delete(popup);
        }
    }

    return {
        /** Returns the function to call once the popup has left the screen. */
        add(close: () => void): () => void {
            let noteGone: () => void;
            const popup = {close, gone: new Promise<void>(resolve => (noteGone = resolve))};
            open.add(popup);
            return () => {
                open.delete(popup);
                noteGone();
            };
        },

        /** Runs the command at once if nothing is open. Commands that have to wait keep their order. */
        closeBefore(command: () => Promise<void>): Promise<void> {
            if (open.size > 0) {
                closing ??= closeAll().finally(() => (closing = undefined));
            }
            return closing ? closing.then(command) : command();
        },
    };
}

/**
 * On iOS the navigator would dismiss a popup without telling React Native, and it could never open again.
 * On Android the popup would stay over the next screen.
 */
export function closingPopupsFirst(navigator: Navigator, {closeBefore}: ReturnType<typeof createPopups>): Navigator {
    return {
        ...navigator,
        showAlone: (...params) => closeBefore(() => navigator.showAlone(...params)),
        showTabs: (...params) => closeBefore(() => navigator.showTabs(...params)),
        showInTab: (...params) => closeBefore(() => navigator.showInTab(...params)),
        push: (...params) => closeBefore(() => navigator.push(...params)),
        openModal: (...params) => closeBefore(() => navigator.openModal(...params)),
        close: (...params) => closeBefore(() => navigator.close(...params)),
    };
}
