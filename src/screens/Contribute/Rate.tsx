import QueryState from '../../components/QueryState';
import RatingForm from '../../components/ratings/RatingForm';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';

interface Props {
    placeId: string;
}

export const options: ScreenOptions = {topBar: {title: 'Rate'}};

export default function Rate({placeId}: Props) {
    const summary = useFreshQuery('getRatingSummary', {id: placeId});
    return <QueryState query={summary}>{({mine}) => <RatingForm placeId={placeId} earlier={mine} />}</QueryState>;
}
