import {noop} from 'es-toolkit';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import type {VideoProps} from '../../../src/definitions/Views';
import {DEMO_CAMERA_PATH} from '../../preview/api';
import {filmDiningRoom} from './diningRoom';

export default function Video({url, paused, onProgress, onError, style}: VideoProps) {
    const player = useRef<HTMLVideoElement>(null);
    const isDemo = url.endsWith(DEMO_CAMERA_PATH);

    useEffect(() => (isDemo && player.current ? filmDiningRoom(player.current) : undefined), [isDemo]);
    useEffect(() => {
        if (paused) {
            player.current?.pause();
        } else {
            // A stream that can't play also raises the error event.
            player.current?.play().catch(noop);
        }
    }, [url, paused]);

    return (
        <View style={style}>
            <video
                ref={player}
                src={isDemo ? undefined : url}
                muted
                playsInline
                onTimeUpdate={() => onProgress()}
                onError={() => onError()}
            />
        </View>
    );
}
