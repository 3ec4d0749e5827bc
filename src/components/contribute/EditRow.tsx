import type {Edit} from '@sevenish/contract';
import {describeEdit, REVIEW_MARKS} from '../../entities/contributionWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import ReviewedRow from './ReviewedRow';

interface Props {
    edit: Edit;
}

export default function EditRow({edit}: Props) {
    const navigation = useNavigation();
    return (
        <ReviewedRow
            placeName={edit.placeName}
            mark={REVIEW_MARKS[edit.state]}
            lines={describeEdit(edit)}
            onPress={() => navigation.push('Places/Show', {placeId: edit.restaurantId})}
        />
    );
}
