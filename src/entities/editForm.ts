import {
    changesTo,
    describeContradiction,
    factsOf,
    fromFacts,
    suggestionSchema,
    type Editable,
    type Fact,
    type HoursRow,
    type Place,
} from '@sevenish/contract';
import {pick, range} from 'es-toolkit';
import {mixed, type InferType} from 'yup';
import {hoursRowsOf, hoursSetsOf} from './hoursSets';
import {hoursSetsField} from './newPlaceForm';

const editFormSchema = suggestionSchema.omit(['hours', 'amenities', 'lacks']).shape({
    hours: hoursSetsField(),
    facts: mixed<Fact[]>()
        .required()
        .test('consistent', (facts, {createError}) => {
            const message = describeContradiction(facts);
            return !message || createError({message});
        }),
});
export type EditForm = InferType<typeof editFormSchema>;

/** Each subject has its own short form, so fixing one detail needs no scrolling. */
export const EDIT_SUBJECTS = {
    hours: {title: 'Hours', icon: 'clock-outline', fields: ['hours']},
    closure: {title: 'Closed or reopened', icon: 'store-off-outline', fields: ['closure']},
    facts: {title: 'Diets, access and more', icon: 'format-list-checks', fields: ['facts']},
    details: {
        title: 'Name, cuisine or price',
        icon: 'silverware-fork-knife',
        fields: ['name', 'cuisines', 'priceLevel'],
    },
    address: {title: 'Address or pin', icon: 'map-marker-outline', fields: ['address', 'lat', 'lng']},
} as const satisfies Record<string, {title: string; icon: string; fields: (keyof EditForm)[]}>;

export type EditSubject = keyof typeof EDIT_SUBJECTS;

/** Only the fields shown are validated, since an imported place may hold values that the form would refuse. */
export function schemaFor(subject: EditSubject) {
    return editFormSchema.pick([...EDIT_SUBJECTS[subject].fields, 'note']);
}

/** The week that Place shows, which may be a season's and have open ends, without its exceptions. */
function usualWeek({hours, comingDays = []}: Place): HoursRow[] {
    const usualDays = comingDays.slice(1).filter(({exception}) => exception !== 'different');
    const week = range(7).flatMap(weekday => {
        const spans = usualDays.find(({date}) => new Date(date).getUTCDay() === weekday)?.spans;
        return (
            spans?.map(({opens, closes}) => ({weekday, opens, closes: closes ?? ''})) ??
            hours.filter(row => row.weekday === weekday)
        );
    });
    return week.length > 0 ? week : hours;
}

export function fillEditForm(place: Place): EditForm {
    return {
        ...pick(place, ['name', 'lat', 'lng', 'cuisines', 'priceLevel']),
        address: place.address ?? '',
        closure: place.closure ?? null,
        hours: hoursSetsOf(usualWeek(place)),
        facts: factsOf(place),
        note: '',
    };
}

/** Only what the person changed, so that an edit can't undo another that was approved meanwhile. */
export function changesIn({hours, facts, ...fields}: EditForm, place: Place, subject: EditSubject): Editable {
    return changesTo(place, {
        ...fields,
        hours: subject === 'hours' ? hoursRowsOf(hours) : undefined,
        ...fromFacts(facts),
    });
}
