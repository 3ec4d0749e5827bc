import {useMemo, useRef} from 'react';
import Video, {type OnProgressData} from 'react-native-video';
import type {VideoProps} from '../../definitions/Views';

const PROGRESS_INTERVAL_MS = 1000;

export default function NativeVideo({url, paused, onProgress, onError, style}: VideoProps) {
    const source = useMemo(() => ({uri: url}), [url]);
    const lastTime = useRef(0);

    // Android also reports while only the buffer grows.
    function reportMovement({currentTime}: OnProgressData) {
        if (currentTime !== lastTime.current) {
            lastTime.current = currentTime;
            onProgress();
        }
    }

    return (
        <Video
            source={source}
            style={style}
            paused={paused}
            resizeMode="contain"
            // Muted, so that it neither plays what diners say nor stops the person's music.
            muted
            disableFocus
            mixWithOthers="mix"
            progressUpdateInterval={PROGRESS_INTERVAL_MS}
            onProgress={reportMovement}
            onError={() => onError()}
        />
    );
}
