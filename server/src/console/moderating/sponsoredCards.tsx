import {mdiBullhornOutline} from '@mdi/js';
import {id, MAX_HEADLINE_LENGTH, parse, sponsoredCardFormSchema} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {allAreas, requireArea} from '../../features/areas';
import {
    describeRun,
    getSponsoredCard,
    listSponsoredCards,
    removeSponsoredCard,
    saveSponsoredCard,
    type SponsoredCard,
} from '../../features/happening';
import {getAnyPlace} from '../../features/places';
import {formatDate} from '../../platform/time/formatDate';
import {localDay} from '../../platform/time/localDay';
import {readDate} from '../parsers/dates';
import {readAll, readField, sameVersion, type Values} from '../parsers/values';
import {DateField, TextField} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {AreaSelect} from '../placeForms/fields';
import {asLogged, type Outcome, type RequestContext} from '../requestContext';
import {PlaceLink} from './links';

const LIST = {href: '/console/sponsored', label: 'Sponsored cards'};

function fill({headline, areaId, startDate, endDate}: SponsoredCard): Values {
    return {headline, areaId, startDate: formatDate(startDate), endDate: formatDate(endDate)};
}

export async function list({context, actor, paging}: RequestContext): Promise<ReactElement> {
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
            <PagedList page={await listSponsoredCards(context, actor, paging)} look="rows" empty={empty}>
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

export async function editor({context, actor, id: cardId, query}: RequestContext): Promise<ReactElement> {
    const card = cardId ? await getSponsoredCard(context, actor, cardId) : undefined;
    const placeId = card?.restaurantId ?? parse(id().label('The place').required('Choose a place first.'), query.place);
    const [place, areas] = await Promise.all([getAnyPlace(context, actor, placeId), allAreas(context.db)]);
    const blank = {areaId: place.areaId, startDate: formatDate(localDay(place.timeZone, context.clock.now()).date)};
    return (
        <Screen title={card ? 'Sponsored card' : 'New sponsored card'} lead={<PlaceLink {...place} />} back={LIST}>
            {card?.hidden && (
                <p className="notice">
                    Hidden after a report. You can restore it among the{' '}
                    <a href="/console/reports/decided">decided reports</a>.
                </p>
            )}
            <Form stored={card && fill(card)} defaults={blank} submit="Save card">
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

export async function save({context, actor, id: cardId, form}: RequestContext): Promise<Outcome> {
    const chosen = parse(sponsoredCardFormSchema.pick(['restaurantId', 'areaId']), form);
    const {timeZone} = await requireArea(context.db, {id: chosen.areaId});
    const today = localDay(timeZone, context.clock.now()).date;
    const readDay = (typed: string) => readDate(typed, today);
    const [{headline}, startDate, endDate] = readAll(
        () => parse(sponsoredCardFormSchema.pick(['headline']), form),
        () => readField(form, 'startDate', readDay),
        () => readField(form, 'endDate', readDay),
    );
    const card = {...chosen, id: cardId, headline, startDate, endDate};
    const saved = await saveSponsoredCard(context, actor, card, sameVersion(form, fill));
    return endDate < today
        ? {next: LIST.href, confirmation: 'Saved, but diners won’t see it, because its last day has passed.'}
        : asLogged(saved, LIST.href);
}

export async function remove({context, actor, id: cardId}: RequestContext): Promise<Outcome> {
    return asLogged(await removeSponsoredCard(context, actor, cardId), LIST.href);
}
