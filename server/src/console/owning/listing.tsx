import {Refusal} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {isOffensive} from '../../features/reports/textFilter';
import {updateRestaurant} from '../../features/restaurants/editRestaurants';
import {Form} from '../parts/Form';
import {Screen} from '../parts/Screen';
import {beginEdit, readPlace} from '../placeForms/editing';
import {BasicsFields, ContactFields, HoursFields, LinksFields} from '../placeForms/fields';
import {basicsForm, contactForm, hoursForm, linksForm, type PlaceForm} from '../placeForms/forms';
import type {Outcome, OwnerVisit} from '../visit';
import {backToPlace} from './menu';

function listingPage(title: string, placeForm: PlaceForm, fields: ReactElement) {
    return {
        async editor({context, place}: OwnerVisit): Promise<ReactElement> {
            return (
                <Screen title={title} back={backToPlace(place)}>
                    <Form stored={placeForm.fill(await readPlace(context.db, place.id))} submit="Save">
                        {fields}
                    </Form>
                </Screen>
            );
        },

        save: ({context, place, form}: OwnerVisit): Promise<Outcome> =>
            context.db.transaction(async trx => {
                const {before, changes} = await beginEdit(trx, place.id, placeForm, form);
                for (const field of ['name', 'address'] as const) {
                    const text = changes[field];
                    if (text && text !== before[field] && isOffensive(text)) {
                        throw Refusal.ofField(field, `This ${field} may offend. If it is right, ask us to change it.`);
                    }
                }
                await updateRestaurant(trx, place.id, changes);
                return {news: 'Saved.'};
            }),
    };
}

export const details = listingPage('Details', basicsForm, <BasicsFields />);
export const hours = listingPage('Hours', hoursForm, <HoursFields />);
export const contact = listingPage('Phone and social', contactForm, <ContactFields />);
export const links = listingPage('Menu and camera', linksForm, <LinksFields />);
