import {debounce} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {FIXED_COLORS} from '../../styles/tokens';
import StatusLabel from '../StatusLabel';

interface Props {
    url: string;
    paused: boolean;
    /** Called on an error or a stall. Must be stable between renders. */
    onFail(): void;
}

const STALL_MS = 15_000;

const styles = StyleSheet.create({
    stage: {aspectRatio: 16 / 9, justifyContent: 'center', backgroundColor: FIXED_COLORS.black},
    badge: {position: 'absolute', top: 12, left: 12},
});

export default function LivePlayer({url, paused, onFail}: Props) {
    const {Video} = useServices().platform.views;
    const [moving, setMoving] = useState(false);
    const failUnlessMoved = useMemo(() => debounce(onFail, STALL_MS), [onFail]);
    useEffect(() => {
        if (!paused) {
            failUnlessMoved();
        }
        return failUnlessMoved.cancel;
    }, [paused, failUnlessMoved]);

    function noteProgress() {
        setMoving(true);
        failUnlessMoved();
    }

    return (
        <View style={styles.stage}>
            <Video
                url={url}
                paused={paused}
                onProgress={() => !paused && noteProgress()}
                onError={onFail}
                style={StyleSheet.absoluteFill}
            />
            {moving ? (
                <View style={styles.badge}>
                    <StatusLabel title="Live" tone="danger" />
                </View>
            ) : (
                <ActivityIndicator aria-label="Connecting" color={FIXED_COLORS.white} />
            )}
        </View>
    );
}
