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
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import type {Precondition, Query} from '../../../platform/database/types';
import {formatDate} from '../../../platform/time/formatDate';
import {holdArea, unknownArea} from '../../areas';
import {moderate, requireModerator, type ConsoleActor, type Logged} from '../../moderation';
import {requireLivePlace} from '../../places';
import type {SponsoredCardRow} from '../tables';

export interface SponsoredCard extends SponsoredCardRow {
    placeName: string;
    areaName: string;
}

function namedCards(db: Knex): Query<SponsoredCard> {
    return db('sponsoredCards as card')
        .join('restaurants as place', 'place.id', 'card.restaurantId')
        .join('areas as area', 'area.id', 'card.areaId')
        .select('card.*', 'place.name as placeName', 'area.name as areaName');
}

async function requireSponsoredCard(db: Knex, cardId: string): Promise<SponsoredCard> {
    const card = await namedCards(db).where('card.id', cardId).first();
    if (!card) {
        throw new Refusal('NOT_FOUND', 'This sponsored card is no longer here.');
    }
    return card;
}

async function lockSponsoredCard(trx: Knex.Transaction, cardId: string): Promise<SponsoredCard> {
    await trx('sponsoredCards').where({id: cardId}).forUpdate();
    return requireSponsoredCard(trx, cardId);
}

/** Those that run longest come first, so past cards come last. */
export async function listSponsoredCards(
    {db}: Context,
    actor: ConsoleActor,
    paging: Paging,
): Promise<Page<SponsoredCard>> {
    requireModerator(actor);
    const columns = {'card.endDate': calendarDate(), 'card.id': id()};
    return readPage(namedCards(db), {direction: 'desc', columns}, paging);
}

export async function getSponsoredCard({db}: Context, actor: ConsoleActor, cardId: string): Promise<SponsoredCard> {
    requireModerator(actor);
    return requireSponsoredCard(db, cardId);
}

export function describeRun({areaName, startDate, endDate}: SponsoredCard): string {
    return `${areaName} · ${formatDate(startDate)} – ${formatDate(endDate)}`;
}

type Changed = Logged<{card: SponsoredCard}>;

function changed(action: string, card: SponsoredCard): Changed {
    return {card, log: {action, detail: describeRun(card), restaurantId: card.restaurantId}};
}

/** Changes the card with that id, or adds one when there is no id. */
export function saveSponsoredCard(
    context: Context,
    actor: ConsoleActor,
    input: SponsoredCardForm & {id?: string},
    check?: Precondition<SponsoredCard>,
): Promise<Changed> {
    return moderate(context, actor, async trx => {
        if (input.id) {
            const before = await lockSponsoredCard(trx, input.id);
            check?.(before);
        }
        const form = parse(sponsoredCardFormSchema, input);
        await requireLivePlace(trx, form.restaurantId);
        if (!(await holdArea(trx, form.areaId))) {
            throw unknownArea();
        }
        if (input.id) {
            await trx('sponsoredCards').where({id: input.id}).update(form);
            return changed('Edited a sponsored card', await requireSponsoredCard(trx, input.id));
        }
        const [added] = await trx('sponsoredCards').insert(form, ['id']);
        return changed('Added a sponsored card', await requireSponsoredCard(trx, added!.id));
    });
}

export function removeSponsoredCard(context: Context, actor: ConsoleActor, cardId: string): Promise<Changed> {
    return moderate(context, actor, async trx => {
        const card = await lockSponsoredCard(trx, cardId);
        await trx('sponsoredCards').where({id: cardId}).delete();
        return changed('Deleted a sponsored card', card);
    });
}
