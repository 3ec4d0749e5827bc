import {countOf, tierAllows, type Place} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';

interface Props {
    place: Place;
}

/** Nothing shows unless the place is running a survey. */
export default function SurveyRow({place: {id, tier}}: Props) {
    const navigation = useNavigation();
    const survey = useApiQuery('getSurvey', tierAllows(tier, 'survey') ? {id} : skipToken).data?.survey;
    return (
        survey && (
            <MenuRow
                icon="clipboard-check-outline"
                title="Survey"
                value={survey.myAnswers ? 'Answered' : countOf(survey.questions.length, 'question')}
                onPress={() => navigation.openModal('Contribute/Survey', {placeId: id})}
            />
        )
    );
}
