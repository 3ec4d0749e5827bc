import {View, type StyleProp, type ViewStyle} from 'react-native';
import {dayHeading, formatDate} from '../../entities/happeningDays';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {RADIUS} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';

/** The props that the day strip and the month calendar share. */
export interface DayChoice {
    today: string;
    markedDays: string[];
    selected: string | undefined;
    onPick(date: string): void;
}

interface Props extends DayChoice {
    date: string;
    withWeekday?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

// Seven days share a row, so their text can grow only so far.
export const MOST_TEXT_SCALE = 1.4;

const useStyles = themedStyles(colors => ({
    day: {alignItems: 'center', justifyContent: 'center', paddingVertical: 6, borderRadius: RADIUS},
    selected: {backgroundColor: colors.brand},
    dot: {width: 5, height: 5, marginTop: 1, borderRadius: 3},
    marked: {backgroundColor: colors.stars},
    markedOnBrand: {backgroundColor: colors.onBrand},
}));

export default function Day({date, today, markedDays, selected, onPick, withWeekday, disabled, style}: Props) {
    const styles = useStyles();
    const isSelected = date === selected;
    const marked = !disabled && markedDays.includes(date);
    const ink = date === today ? 'brand' : 'text';
    const text = {color: isSelected ? 'onBrand' : ink, maxFontSizeMultiplier: MOST_TEXT_SCALE} as const;
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={dayHeading(date, today) + (marked ? ', something on' : '')}
            disabled={disabled}
            onPress={() => onPick(date)}
            style={[styles.day, isSelected && styles.selected, style]}>
            {withWeekday && (
                <Text variant="caption" {...text}>
                    {formatDate(date, 'ccc')}
                </Text>
            )}
            <Text variant={disabled ? 'body' : 'rowTitle'} {...text}>
                {formatDate(date, 'd')}
            </Text>
            <View style={[styles.dot, marked && (isSelected ? styles.markedOnBrand : styles.marked)]} />
        </Touchable>
    );
}
