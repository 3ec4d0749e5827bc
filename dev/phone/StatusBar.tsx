import {DateTime} from 'luxon';
import {useEffect, useReducer} from 'react';
import {useStore} from 'zustand';
import {device} from './device';
import Glyph from './navigator/Glyph';

const TICK_MS = 10_000;
const readClock = () => DateTime.now().toFormat('h:mm');

export default function StatusBar({light}: {light?: boolean}) {
    const online = useStore(device, state => state.online);
    const [time, tick] = useReducer(readClock, undefined, readClock);
    useEffect(() => {
        const timer = setInterval(tick, TICK_MS);
        return () => clearInterval(timer);
    }, []);
    return (
        <div className="status-bar" data-light={light} aria-hidden>
            <time data-text={time} />
            <Glyph name={online ? 'wifi' : 'airplane'} />
            <Glyph name="battery" />
        </div>
    );
}
