import type {ReactElement} from 'react';
import {editOwnPlace, getOwnPlace} from '../../features/places';
import {Form} from '../parts/Form';
import {Screen} from '../parts/Screen';
import {BasicsFields, ContactFields, LinksFields} from '../placeForms/fields';
import {basicsForm, contactForm, linksForm, readEdit, type PlaceForm} from '../placeForms/forms';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {backToPlace} from './menu';

function detailsPage(title: string, placeForm: PlaceForm, fields: ReactElement) {
    return {
        async editor({context, owner, place}: OwnerRequestContext): Promise<ReactElement> {
            return (
                <Screen title={title} back={backToPlace(place)}>
                    <Form stored={placeForm.fill(await getOwnPlace(context, owner, place.id))} submit="Save">
                        {fields}
                    </Form>
                </Screen>
            );
        },

        async save({context, owner, place, form}: OwnerRequestContext): Promise<Outcome> {
            await editOwnPlace(context, owner, place.id, readEdit(placeForm, form));
            return {confirmation: 'Saved.'};
        },
    };
}

export const details = detailsPage('Details', basicsForm, <BasicsFields />);
export const contact = detailsPage('Phone and social', contactForm, <ContactFields />);
export const links = detailsPage('Menu and camera', linksForm, <LinksFields />);
