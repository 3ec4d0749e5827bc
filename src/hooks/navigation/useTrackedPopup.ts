import {useEffect, useEffectEvent, useRef} from 'react';
import {useServices} from '../useServices';

const FADE_MS = 500;

/** Lets navigation close this popup and wait for it. Returns the function to call once it has left the screen. */
export function useTrackedPopup(visible: boolean, onClose: () => void): () => void {
    const {popups} = useServices();
    const close = useEffectEvent(onClose);
    const noteGone = useRef<() => void>(undefined);

    useEffect(() => {
        if (visible) {
            noteGone.current ??= popups.add(() => close());
        }
    }, [popups, visible]);

    // A popup that is unmounted while open still fades out on iOS, and nothing reports the end of that.
    useEffect(
        () => () => {
            if (noteGone.current) {
                setTimeout(noteGone.current, FADE_MS);
                noteGone.current = undefined;
            }
        },
        [],
    );

    return () => {
        noteGone.current?.();
        noteGone.current = undefined;
    };
}
