import {mdiBullhornOutline} from '@mdi/js';
import {id, MAX_HEADLINE_LENGTH, parse, sponsoredCardFormSchema} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {allAreas, requireArea} from '../../features/areas/areaQueries';
import {localDay} from '../../platform/time/localDay';
import {
    listSponsoredCards,
    removeSponsoredCard,
    requireSponsoredCard,
    saveSponsoredCard,
    type SponsoredCard,
} from '../../features/happening/sponsored/sponsoredCardService';
import {DateField, TextField} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {readPlace} from '../placeForms/editing';
import {AreaSelect} from '../placeForms/fields';
import {formatDate, readDate} from '../parsers/dates';
import {readAll, readField, requireSameVersion, type Values} from '../parsers/values';
import type {Outcome, RequestContext} from '../requestContext';
import {PlaceLink} from './links';
import {moderate} from '../../features/moderation/logService';

const LIST = {href: '/console/sponsored', label: 'Sponsored cards'};

function fill({headline, areaId, startDate, endDate}: SponsoredCard): Values {
    return {headline, areaId, startDate: formatDate(startDate), endDate: formatDate(endDate)};
}

function describeRun({areaName, startDate, endDate}: SponsoredCard): string {
    return `${areaName} · ${formatDate(startDate)} – ${formatDate(endDate)}`;
}

function concluded(action: string, card: SponsoredCard) {
    return {
        next: LIST.href,
        confirmation: `${action}.`,
        log: {action, detail: describeRun(card), restaurantId: card.restaurantId},
    };
}

export async function list({context, paging}: RequestContext): Promise<ReactElement> {
    const empty = (
        <Empty icon={mdiBullhornOutline} title="No sponsored cards yet">
            Find the place, then choose “Add a sponsored card”.
        </Empty>
    );
    return (
        <Screen
            title={LIST.label}
            lead="Shown in Happening to whoever views the card’s area."
            action={{href: '/console/places', label: 'Find a place to sponsor'}}>
            <PagedList page={await listSponsoredCards(context.db, paging)} look="rows" empty={empty}>
                {card => (
                    <Row
                        href={`${LIST.href}/${card.id}`}
                        title={card.headline}
                        subtitle={`${card.placeName} · ${describeRun(card)}`}>
                        {card.hidden && <span className="chip bad">Hidden</span>}
                    </Row>
                )}
            </PagedList>
        </Screen>
    );
}

export async function editor({context: {db, clock}, id: cardId, query}: RequestContext): Promise<ReactElement> {
    const card = cardId ? await requireSponsoredCard(db, cardId) : undefined;
    const placeId = card?.restaurantId ?? parse(id().label('The place').required('Choose a place first.'), query.place);
    const [place, areas] = await Promise.all([readPlace(db, placeId), allAreas(db)]);
    const blank = {areaId: place.areaId, startDate: formatDate(localDay(place.timeZone, clock.now()).date)};
    return (
        <Screen title={card ? 'Sponsored card' : 'New sponsored card'} lead={<PlaceLink {...place} />} back={LIST}>
            {card?.hidden && (
                <p className="notice">
                    Hidden after a report. You can restore it among the{' '}
                    <a href="/console/reports/decided">decided reports</a>.
                </p>
            )}
            <Form stored={card ? fill(card) : blank} submit="Save card">
                <input type="hidden" name="restaurantId" value={placeId} />
                <TextField name="headline" label="Headline" hint={`Up to ${MAX_HEADLINE_LENGTH} characters.`} />
                <AreaSelect areas={areas} />
                <div className="pair">
                    <DateField name="startDate" label="First day" />
                    <DateField name="endDate" label="Last day" />
                </div>
            </Form>
            {card && (
                <Action
                    to={`${LIST.href}/${cardId}/delete`}
                    label="Delete card"
                    look="danger"
                    question="Delete this card?"
                />
            )}
        </Screen>
    );
}

export async function save(requestContext: RequestContext): Promise<Outcome> {
    const {context, id: cardId, form} = requestContext;
    const chosen = parse(sponsoredCardFormSchema.pick(['restaurantId', 'areaId']), form);
    const {timeZone} = await requireArea(context.db, {id: chosen.areaId});
    const readDay = (typed: string) => readDate(typed, localDay(timeZone, context.clock.now()).date);
    const [{headline}, startDate, endDate] = readAll(
        () => parse(sponsoredCardFormSchema.pick(['headline']), form),
        () => readField(form, 'startDate', readDay),
        () => readField(form, 'endDate', readDay),
    );
    return moderate(requestContext, async trx => {
        if (cardId) {
            await trx('sponsoredCards').where({id: cardId}).forUpdate();
            requireSameVersion(form, fill(await requireSponsoredCard(trx, cardId)));
        }
        const card = await saveSponsoredCard(trx, {...chosen, id: cardId, headline, startDate, endDate});
        return concluded(cardId ? 'Edited a sponsored card' : 'Added a sponsored card', card);
    });
}

export function remove(requestContext: RequestContext): Promise<Outcome> {
    return moderate(requestContext, async trx =>
        concluded('Deleted a sponsored card', await removeSponsoredCard(trx, requestContext.id)),
    );
}
