import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {PhoneControls} from '../phone/controls';
import type {Handoff} from '../phone/device';
import HandoffNote from './HandoffNote';

/** Shows, over the phone, the moments when a real one would have left the app. */
export default function SystemLayer({phone: {device}}: {phone: PhoneControls}) {
    const {foreground, handoffs} = useStore(device);
    const [latest, setLatest] = useState<Handoff>();
    useEffect(
        () =>
            device.subscribe((state, before) => state.handoffs !== before.handoffs && setLatest(state.handoffs.at(-1))),
        [device],
    );
    return (
        <>
            {latest && (
                <div key={handoffs.length} className="handoff" role="status">
                    <HandoffNote {...latest} />
                </div>
            )}
            {!foreground && (
                <button className="home-screen" onClick={() => device.setState({foreground: true})}>
                    <img src="/static/logo.svg" alt="" width={64} height={64} />
                    Return to Sevenish
                </button>
            )}
        </>
    );
}
