import {object, type InferType} from 'yup';
import {calendarDate, id, line} from '../../fields';

export const MAX_HEADLINE_LENGTH = 80;

/** What a moderator fills in. Both dates are inclusive, on the area's clock. */
export const sponsoredCardFormSchema = object({
    restaurantId: id().label('The place').required('Choose a place.'),
    areaId: id().label('The area').required('Choose an area.'),
    headline: line('The headline', MAX_HEADLINE_LENGTH).required('Enter a headline.'),
    startDate: calendarDate().label('The first day').required('Choose the first day.'),
    endDate: calendarDate()
        .label('The last day')
        .required('Choose the last day.')
        .test('order', 'The last day can’t be before the first.', (last, {parent}) => !(last < parent.startDate)),
});
export type SponsoredCardForm = InferType<typeof sponsoredCardFormSchema>;
