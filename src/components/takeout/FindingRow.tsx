import {describeFood} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {View} from 'react-native';
import {firstAddressLine} from '../../entities/placeWording';
import type {ReviewRow} from '../../factories/takeout/reviewRows';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import ChoiceRow from '../ChoiceRow';
import MenuRow from '../MenuRow';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Text from '../Text';

interface Props {
    row: ReviewRow;
    onToggle(placeId: string): void;
    onExpand(): void;
}

const useStyles = themedStyles(colors => ({
    question: {paddingHorizontal: GUTTER, paddingVertical: 8, backgroundColor: colors.raised},
    name: {paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.line},
}));

export default function FindingRow({row, onToggle, onExpand}: Props) {
    const styles = useStyles();
    const {entry, match, chosenIds} = row.finding;
    if (row.kind === 'more') {
        return <MenuRow title={`Show ${row.count} more`} accessory="chevron-down" onPress={onExpand} />;
    }
    if (row.kind === 'place') {
        const {place} = row;
        const facts = compact([describeFood(place), firstAddressLine(place)]).join(' · ');
        const savedAs =
            match === 'sure' && entry.name.toLowerCase() !== place.name.toLowerCase() && `For “${entry.name}”`;
        return (
            <ChoiceRow
                role="checkbox"
                leading={<PlaceThumbnail place={place} size={44} />}
                title={place.name}
                subtitle={compact([facts, savedAs]).join('\n')}
                label={compact([place.name, facts, savedAs]).join(', ')}
                selected={chosenIds.includes(place.id)}
                onPress={() => onToggle(place.id)}
            />
        );
    }
    return (
        <View accessible style={styles[row.kind]}>
            <Text variant={row.kind === 'question' ? 'bodyBold' : 'body'}>{entry.name}</Text>
            <Text variant="secondary" numberOfLines={2}>
                {compact([entry.list, entry.address, entry.note]).join(' · ')}
            </Text>
        </View>
    );
}
