import {dateOfDay, openStatusOf, placeDay} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {
    editAnyPlace,
    editOwnPlace,
    getAnyPlace,
    getOwnPlace,
    holidayCountryAt,
    scheduleOf,
    timedFields,
    type PlaceRow,
    type PlaceWithHours,
} from '../../features/places';
import type {Context} from '../../platform/context';
import {PlaceScreen} from '../moderating/PlaceScreen';
import {backToPlace} from '../owning/menu';
import {Form} from '../parts/Form';
import {Screen} from '../parts/Screen';
import {readEdit, type PlaceForm} from '../placeForms/forms';
import type {Outcome, OwnerRequestContext, RequestContext} from '../requestContext';
import {AllHoursFields} from './fields';
import {allHoursForm} from './form';

function formOf({clock}: Context, place: PlaceRow): PlaceForm {
    return allHoursForm({today: dateOfDay(placeDay(place.timeZone, clock.now())), country: holidayCountryAt(place)});
}

function HoursEditor({context, place}: {context: Context; place: PlaceWithHours}): ReactElement {
    const now = context.clock.now();
    const {label, detail} = openStatusOf(timedFields(scheduleOf(place), now), now);
    return (
        <Form stored={formOf(context, place).fill(place)} submit="Save">
            <p className="notice tier">
                Right now diners see: <strong>{compact([label, detail]).join(', ')}</strong>
            </p>
            <AllHoursFields />
        </Form>
    );
}

export const ownHours = {
    async editor({context, owner, place}: OwnerRequestContext): Promise<ReactElement> {
        return (
            <Screen title="Hours" back={backToPlace(place)}>
                <HoursEditor context={context} place={await getOwnPlace(context, owner, place.id)} />
            </Screen>
        );
    },

    async save({context, owner, place, form}: OwnerRequestContext): Promise<Outcome> {
        await editOwnPlace(context, owner, place.id, readEdit(formOf(context, place), form));
        return {confirmation: 'Saved.'};
    },
};

export const anyHours = {
    async editor({context, actor, id}: RequestContext): Promise<ReactElement> {
        const place = await getAnyPlace(context, actor, id);
        return (
            <PlaceScreen place={place}>
                <HoursEditor context={context} place={place} />
            </PlaceScreen>
        );
    },

    async save({context, actor, id, form}: RequestContext): Promise<Outcome> {
        const place = await getAnyPlace(context, actor, id);
        await editAnyPlace(context, actor, id, readEdit(formOf(context, place), form));
        return {confirmation: 'Saved.'};
    },
};
