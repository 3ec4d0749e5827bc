import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import type {VideoProps} from '../../../src/definitions/Views';
import {DEMO_CAMERA_PATH} from '../../preview/api';
import {filmDiningRoom} from './diningRoom';
import {playStream} from './playStream';

export default function Video({url, paused, onProgress, onError, style}: VideoProps) {
    const player = useRef<HTMLVideoElement>(null);
    const fail = useEffectEvent(onError);

    useEffect(() => {
        if (player.current && !paused) {
            return url.endsWith(DEMO_CAMERA_PATH)
                ? filmDiningRoom(player.current)
                : playStream(player.current, url, () => fail());
        }
    }, [url, paused]);

    return (
        <View style={style}>
            <video
                ref={player}
                autoPlay
                muted
                playsInline
                onTimeUpdate={() => onProgress()}
                onError={() => onError()}
            />
        </View>
    );
}
