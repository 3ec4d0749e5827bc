import {useMemo} from 'react';
import Video from 'react-native-video';
import type {VideoProps} from '../../definitions/Views';

const PROGRESS_INTERVAL_MS = 1000;

export default function NativeVideo({url, paused, onProgress, onError, style}: VideoProps) {
    const source = useMemo(() => ({uri: url}), [url]);
    return (
        <Video
            source={source}
            style={style}
            paused={paused}
            resizeMode="contain"
            // A view of the room: it neither plays what guests say nor stops the person's music.
            muted
            disableFocus
            mixWithOthers="mix"
            progressUpdateInterval={PROGRESS_INTERVAL_MS}
            onProgress={() => onProgress()}
            onError={() => onError()}
        />
    );
}
