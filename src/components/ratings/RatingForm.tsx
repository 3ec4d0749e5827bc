import {countOf, MAX_RATING_LENGTH, ratingFormSchema, type Rating} from '@sevenish/contract';
import {useController} from 'react-hook-form';
import {useReplacing} from '../../hooks/forms/useReplacing';
import {useSchemaForm} from '../../hooks/forms/useSchemaForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useRate} from '../../hooks/ratings/useRatings';
import {useServices} from '../../hooks/useServices';
import FormSubject from '../contribute/FormSubject';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import CostField from './CostField';
import StarPicker from './StarPicker';

interface Props {
    placeId: string;
    earlier: Rating | null;
}

const valuesOf = (rating: Rating | null) => rating && {stars: rating.stars, text: rating.text};

export default function RatingForm({placeId, earlier}: Props) {
    const {notices} = useServices();
    const navigation = useNavigation();
    const rate = useRate();
    const replacing = useReplacing(
        'getRatingSummary',
        {id: placeId},
        {
            startedFrom: valuesOf(earlier),
            storedIn: ({mine}) => valuesOf(mine),
            question: ({stars, text}) => ({
                title: 'Replace your other rating?',
                message: `You’ve already given this place ${countOf(stars, 'star')}${text ? `: “${text}”` : '.'}`,
                cancelTitle: 'Keep it',
            }),
        },
    );
    const form = useSchemaForm({
        schema: ratingFormSchema,
        defaultValues: {stars: earlier?.stars, text: earlier?.text ?? '', priceLevel: earlier?.priceLevel},
        onSubmit: ({stars, text, priceLevel}) =>
            replacing({stars, text: text ?? ''}, async replaces => {
                const {mine} = await rate.mutateAsync({id: placeId, stars, text, priceLevel, replaces});
                notices.toast(
                    mine?.state === 'held'
                        ? 'Your rating will show once a moderator has read it.'
                        : 'Thanks for rating.',
                );
                await navigation.close();
            }),
    });
    const {field, fieldState} = useController({control: form.control, name: 'stars'});
    const {field: cost} = useController({control: form.control, name: 'priceLevel'});
    return (
        <FormScreen form={form} submitTitle={earlier ? 'Update rating' : 'Submit rating'}>
            <FormSubject placeId={placeId} />
            <StarPicker stars={field.value} onChange={field.onChange} error={fieldState.error?.message} />
            <TextField
                control={form.control}
                name="text"
                label="Comment (optional)"
                placeholder="What should others know?"
                hint="Anyone can see your rating, with your name."
                limit={MAX_RATING_LENGTH}
                multiline
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
            />
            <CostField priceLevel={cost.value} onChange={cost.onChange} />
        </FormScreen>
    );
}
