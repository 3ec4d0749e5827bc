import {Refusal} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {isOffensive} from '../../features/moderation/textFilter';
import {updatePlace} from '../../features/places/editing/editQueries';
import {Form} from '../parts/Form';
import {Screen} from '../parts/Screen';
import {beginEdit, readPlace} from '../placeForms/editing';
import {BasicsFields, ContactFields, HoursFields, LinksFields} from '../placeForms/fields';
import {basicsForm, contactForm, hoursForm, linksForm, type PlaceForm} from '../placeForms/forms';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {backToPlace} from './menu';

function detailsPage(title: string, placeForm: PlaceForm, fields: ReactElement) {
    return {
        async editor({context, place}: OwnerRequestContext): Promise<ReactElement> {
            return (
                <Screen title={title} back={backToPlace(place)}>
                    <Form stored={placeForm.fill(await readPlace(context.db, place.id))} submit="Save">
                        {fields}
                    </Form>
                </Screen>
            );
        },

        save: ({context, place, form}: OwnerRequestContext): Promise<Outcome> =>
            context.db.transaction(async trx => {
                const {before, changes} = await beginEdit(trx, place.id, placeForm, form);
                for (const field of ['name', 'address'] as const) {
                    const text = changes[field];
                    if (text && text !== before[field] && isOffensive(text)) {
                        throw Refusal.ofField(field, `This ${field} may offend. If it is right, ask us to change it.`);
                    }
                }
                await updatePlace(trx, place.id, changes);
                return {confirmation: 'Saved.'};
            }),
    };
}

export const details = detailsPage('Details', basicsForm, <BasicsFields />);
export const hours = detailsPage('Hours', hoursForm, <HoursFields />);
export const contact = detailsPage('Phone and social', contactForm, <ContactFields />);
export const links = detailsPage('Menu and camera', linksForm, <LinksFields />);
