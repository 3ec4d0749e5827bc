import type {Point} from '@sevenish/contract';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MapHandle} from '../../definitions/Views';
import {pinPosition, type PinStart} from '../../entities/pinPlacing';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import {RADIUS} from '../../styles/tokens';
import Icon from '../Icon';

interface Props {
    start: PinStart;
    onMove(position: Point | undefined): void;
}

const PIN_SIZE = 44;

const useStyles = themedStyles(colors => ({
    frame: {
        height: 220,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS,
        backgroundColor: colors.raised,
    },
    // Lifted until its tip, and not its middle, marks the centre of the map.
    pin: {marginBottom: PIN_SIZE * 0.83, pointerEvents: 'none'},
}));

/** The pin stays in the middle while the map moves under it, so no finger ever covers it. */
export default function PinMap({start, onMove}: Props) {
    const styles = useStyles();
    const {Map} = useServices().platform.views;
    const map = useRef<MapHandle>(null);
    const shown = useRef(start);

    useEffect(() => {
        if (shown.current !== start) {
            shown.current = start;
            map.current?.show(start.box);
        }
    }, [start]);

    return (
        Map && (
            <View role="group" aria-label="Pin on the map" style={styles.frame}>
                <Map
                    ref={map}
                    initialBox={start.box}
                    onSettle={box => onMove(pinPosition(start, box))}
                    style={StyleSheet.absoluteFill}
                />
                <View style={styles.pin}>
                    <Icon name="map-marker" size={PIN_SIZE} />
                </View>
            </View>
        )
    );
}
