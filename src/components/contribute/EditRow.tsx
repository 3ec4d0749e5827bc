import type {Edit} from '@sevenish/contract';
import {describeEdit, REVIEW_MARKS} from '../../entities/contributionWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';

interface Props {
    edit: Edit;
}

const useStyles = themedStyles(colors => ({
    row: {gap: 2, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.line},
}));

export default function EditRow({edit}: Props) {
    const navigation = useNavigation();
    const mark = REVIEW_MARKS[edit.state];
    const lines = describeEdit(edit);
    return (
        <Touchable
            aria-label={[edit.placeName, mark.title, ...lines].join(', ')}
            onPress={() => navigation.push('Places/Show', {placeId: edit.restaurantId})}
            style={useStyles().row}>
            <WithAside aside={<StatusLabel {...mark} />}>
                <Text variant="rowTitle">{edit.placeName}</Text>
            </WithAside>
            <Text variant="secondary">{lines.join('\n')}</Text>
        </Touchable>
    );
}
