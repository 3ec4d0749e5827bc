import {
    calendarDate,
    id,
    parse,
    Refusal,
    sponsoredCardFormSchema,
    type Page,
    type Paging,
    type SponsoredCardForm,
} from '@sevenish/contract';
import type {Knex} from 'knex';
import {readPage} from '../../../platform/database/paging';
import {requireArea} from '../../areas/areaQueries';
import {requireLivePlace} from '../../places/placeQueries';

// For the console, which has checked that a moderator is acting.

export interface SponsoredCard extends SponsoredCardForm {
    id: string;
    /** After a report. */
    hidden: boolean;
    placeName: string;
    areaName: string;
}

function namedCards(db: Knex): Knex.QueryBuilder {
    return db('sponsoredCards as card')
        .join('restaurants as place', 'place.id', 'card.restaurantId')
        .join('areas as area', 'area.id', 'card.areaId')
        .select('card.*', 'place.name as placeName', 'area.name as areaName');
}

export async function requireSponsoredCard(db: Knex, cardId: string): Promise<SponsoredCard> {
    const card = await namedCards(db).where('card.id', cardId).first();
    if (!card) {
        throw new Refusal('NOT_FOUND', 'This sponsored card is no longer here.');
    }
    return card;
}

/** Those that run longest come first, so past cards come last. */
export function listSponsoredCards(db: Knex, paging: Paging): Promise<Page<SponsoredCard>> {
    const columns = {'card.endDate': calendarDate(), 'card.id': id()};
    return readPage(namedCards(db), {direction: 'desc', columns}, paging);
}

/** Changes the card with that id, or adds one when there is no id. */
export async function saveSponsoredCard(
    trx: Knex.Transaction,
    input: SponsoredCardForm & {id?: string},
): Promise<SponsoredCard> {
    const form = parse(sponsoredCardFormSchema, input);
    await requireLivePlace(trx, form.restaurantId);
    await trx('areas').where({id: form.areaId}).forKeyShare();
    await requireArea(trx, {id: form.areaId});
    if (input.id) {
        await trx('sponsoredCards').where({id: input.id}).update(form);
        return requireSponsoredCard(trx, input.id);
    }
    const [added] = await trx('sponsoredCards').insert(form, ['id']);
    return requireSponsoredCard(trx, added.id);
}

/** Gives the card as it was. */
export async function removeSponsoredCard(trx: Knex.Transaction, cardId: string): Promise<SponsoredCard> {
    const card = await requireSponsoredCard(trx, cardId);
    await trx('sponsoredCards').where({id: cardId}).delete();
    return card;
}
