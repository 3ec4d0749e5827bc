import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';

interface Props {
    placeName: string;
    mark: ComponentProps<typeof StatusLabel>;
    lines: string[];
    onPress?(): void;
}

const useStyles = themedStyles(colors => ({
    row: {gap: 2, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.line},
}));

/** An added place or a suggested edit, with the state of its review. */
export default function ReviewedRow({placeName, mark, lines, onPress}: Props) {
    const styles = useStyles();
    const words = (
        <>
            <WithAside aside={<StatusLabel {...mark} />}>
                <Text variant="rowTitle">{placeName}</Text>
            </WithAside>
            <Text variant="secondary">{lines.join('\n')}</Text>
        </>
    );
    return onPress ? (
        <Touchable aria-label={[placeName, mark.title, ...lines].join(', ')} onPress={onPress} style={styles.row}>
            {words}
        </Touchable>
    ) : (
        <View style={styles.row}>{words}</View>
    );
}
