import SuggestionForm from '../../components/contribute/SuggestionForm';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ContributeRoutes} from '../../definitions/routes/Contribute';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';

type Props = ContributeRoutes['Contribute/Edit'];

export const options: ScreenOptions = {topBar: {title: 'Suggest an edit'}};

export default function Edit({placeId, subject}: Props) {
    const query = useFreshQuery('getRestaurant', {id: placeId});
    return <QueryState query={query}>{place => <SuggestionForm place={place} subject={subject} />}</QueryState>;
}
