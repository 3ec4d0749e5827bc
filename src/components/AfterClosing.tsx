import {useEffect, useEffectEvent} from 'react';

interface Props {
    run?(): void;
}

/**
 * Goes inside a Modal, which unmounts its children once it has left the screen. Until then iOS refuses to present
 * anything else, and Android has no `onDismiss`.
 */
export default function AfterClosing({run}: Props) {
    const runLatest = useEffectEvent(() => run?.());
    useEffect(() => () => runLatest(), []);
    return null;
}
