import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import LivePlayer from '../../components/places/LivePlayer';
import OpenStatus from '../../components/places/OpenStatus';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlacesRoutes} from '../../definitions/routes/Places';
import {useScreenVisible} from '../../hooks/navigation/useScreenVisible';
import {useDirections} from '../../hooks/places/useDirections';
import {usePlace} from '../../hooks/places/usePlace';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';

type Props = PlacesRoutes['Places/Camera'];

export const options: ScreenOptions = {topBar: {title: 'Live camera'}};

const styles = StyleSheet.create({
    caption: {gap: 8, padding: GUTTER},
    go: {marginHorizontal: GUTTER},
});

export default function Camera({placeId}: Props) {
    const {place, error, refetch} = usePlace(placeId);
    const openDirections = useDirections();
    const {foreground} = useServices().platform;
    const [inForeground, setInForeground] = useState(true);
    useEffect(() => foreground.watch(setInForeground), [foreground]);
    const watched = useScreenVisible() && inForeground;
    const [failed, setFailed] = useState(false);
    const fail = useCallback(() => setFailed(true), []);

    function retry() {
        setFailed(false);
        void refetch();
    }

    return (
        <>
            <OfflineBanner message="The live view needs a connection." />
            <QueryState query={{data: place, error, refetch}}>
                {shown =>
                    shown.cameraStreamUrl && !failed ? (
                        <ScrollPage>
                            {/* A new player on each return: a resumed one would show the past as live. */}
                            <LivePlayer
                                key={String(watched)}
                                url={shown.cameraStreamUrl}
                                paused={!watched}
                                onFail={fail}
                            />
                            <View style={styles.caption}>
                                <Text variant="heading">{shown.name}</Text>
                                <OpenStatus place={shown} />
                                <Text color="muted">
                                    See how busy it is before you go. The picture comes straight from the restaurant,
                                    without sound.
                                </Text>
                            </View>
                            <Button
                                icon="directions"
                                title="Directions"
                                onPress={() => openDirections(shown)}
                                style={styles.go}
                            />
                        </ScrollPage>
                    ) : (
                        <ScrollPage>
                            <EmptyState
                                icon="cctv-off"
                                title="Live view unavailable"
                                message={`The camera at ${shown.name} isn’t sending a picture right now.`}
                                action={{title: 'Try again', onPress: retry}}
                            />
                        </ScrollPage>
                    )
                }
            </QueryState>
        </>
    );
}
