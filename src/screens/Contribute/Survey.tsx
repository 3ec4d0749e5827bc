import SurveyForm from '../../components/contribute/SurveyForm';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';

interface Props {
    placeId: string;
}

export const options: ScreenOptions = {topBar: {title: 'Survey'}};

export default function Survey({placeId}: Props) {
    const query = useFreshQuery('getSurvey', {id: placeId});
    return (
        <QueryState query={query}>
            {({survey}) =>
                survey ? (
                    <SurveyForm key={survey.id} placeId={placeId} survey={survey} />
                ) : (
                    <EmptyState
                        icon="clipboard-check-outline"
                        title="This survey has ended"
                        message="You can still rate the place."
                    />
                )
            }
        </QueryState>
    );
}
