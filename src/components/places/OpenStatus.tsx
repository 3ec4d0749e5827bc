import {openStatusOf, type PlaceCard} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useMinute} from '../../hooks/time/useMinute';
import {keepUnits} from '../../utils/keepUnits';
import StatusLabel from '../StatusLabel';
import Text from '../Text';

interface Props {
    place: Pick<PlaceCard, 'openState' | 'openStateThen' | 'closure'>;
    /** Shows the status at the time searched for. */
    then?: boolean;
    featured?: boolean;
    /** Text after the status, such as a street. */
    note?: string;
}

const LOOKS = {
    open: {variant: 'secondaryBold', color: 'open'},
    closed: {variant: 'secondaryBold', color: 'danger'},
    warning: {variant: 'secondaryBold', color: 'notice'},
    unknown: {variant: 'secondary'},
    outdated: {variant: 'secondary'},
} as const;

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2},
    words: {flexShrink: 1},
});

/** "Open until 10 PM". It updates every minute, so a cached place doesn't show an old status. */
export default function OpenStatus({place, then, featured, note}: Props) {
    const {kind, label, detail, warns} = openStatusOf(place, useMinute(), then);
    return (
        <View style={styles.line}>
            <Text variant="secondary" style={styles.words}>
                <Text {...LOOKS[warns ? 'warning' : kind]}>{label}</Text>
                {detail && keepUnits(kind === 'closed' ? ` · ${detail}` : ` ${detail}`)}
                {note && keepUnits(` · ${note}`)}
            </Text>
            {featured && <StatusLabel title="Featured" tone="notice" />}
        </View>
    );
}
