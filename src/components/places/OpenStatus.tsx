import type {PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {openStatusOf} from '../../entities/placeWording';
import {useMinute} from '../../hooks/time/useMinute';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

interface Props {
    place: Pick<PlaceCard, 'openState' | 'openStateThen'>;
    /** Speaks of the time that a search asked about, and not of now. */
    then?: boolean;
    featured?: boolean;
    /** Follows the detail, as a street does. */
    note?: string;
}

const TONES = {open: 'open', closed: 'danger', unknown: 'neutral', outdated: 'neutral'} as const;

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2},
    detail: {flexShrink: 1},
});

/** The open chip and its detail. They follow the clock, so an old card never claims more than it knows. */
export default function OpenStatus({place, then, featured, note}: Props) {
    const {kind, label, detail} = openStatusOf(place, useMinute(), then);
    const words = compact([detail, note]).join(' · ');
    return (
        <View style={styles.line}>
            <StatusLabel title={label} tone={TONES[kind]} />
            {words !== '' && (
                <Text variant="secondary" style={styles.detail}>
                    {words}
                </Text>
            )}
            {featured && <StatusLabel title="Featured" tone="notice" />}
        </View>
    );
}
