import {mdiMagnify} from '@mdi/js';
import {id as idField, parse, TIER_LABELS} from '@sevenish/contract';
import {compact, omit, pickBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {getAnyAccount} from '../../features/accounts';
import {allAreas} from '../../features/areas';
import {removeOwner} from '../../features/claims';
import {readLog} from '../../features/moderation';
import {editAnyPlace, findPlaces, getAnyPlace, placeFinderSchema, STATUS_LABELS} from '../../features/places';
import {Checkbox, Chips, TextField} from '../parts/fields';
import {Form, SearchForm} from '../parts/Form';
import {TierChip} from '../parts/labels';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {AreaSelect, BasicsFields, ContactFields, LinksFields, PositionFields} from '../placeForms/fields';
import {
    basicsForm,
    contactForm,
    joinForms,
    linksForm,
    positionForm,
    readEdit,
    standingForm,
    type PlaceForm,
} from '../placeForms/forms';
import type {Outcome, RequestContext} from '../requestContext';
import {AccountLink} from './links';
import {LogTable} from './logPage';
import {PLACES, PlaceScreen} from './PlaceScreen';
import {StatusChip} from './PlaceSummary';

const detailsForm = joinForms(basicsForm, positionForm, contactForm, linksForm);

export async function finder({context, actor, query, paging}: RequestContext): Promise<ReactElement> {
    const search = parse(placeFinderSchema, pickBy(query, Boolean));
    const [page, areas] = await Promise.all([findPlaces(context, actor, search, paging), allAreas(context.db)]);
    const empty = (
        <Empty icon={mdiMagnify} title="No place matches">
            Try part of the name, or another area.
        </Empty>
    );
    return (
        <Screen title="Places" lead="Open a place to edit it, set its tier, feature it or give it a sponsored card.">
            <SearchForm>
                <TextField name="name" label="Name" type="search" />
                <TextField name="street" label="Street" type="search" />
                <AreaSelect areas={areas} blank="Any" />
            </SearchForm>
            <PagedList page={page} look="rows" empty={empty}>
                {place => (
                    <Row
                        href={`${PLACES.href}/${place.id}`}
                        title={place.name}
                        subtitle={compact([place.address, areas.find(({id}) => id === place.areaId)?.name]).join(
                            ' · ',
                        )}>
                        {place.featured && <span className="chip special">Featured</span>}
                        <TierChip tier={place.tier} />
                        {place.status !== 'live' && <StatusChip status={place.status} />}
                    </Row>
                )}
            </PagedList>
        </Screen>
    );
}

export async function editor({context, actor, id}: RequestContext): Promise<ReactElement> {
    const [place, areas, log] = await Promise.all([
        getAnyPlace(context, actor, id),
        allAreas(context.db),
        readLog(context, actor, {restaurantId: id}),
    ]);
    const owner = place.ownerUserId ? await getAnyAccount(context, actor, place.ownerUserId) : undefined;
    const here = `${PLACES.href}/${id}`;
    return (
        <PlaceScreen place={place}>
            <div className="heading">
                <span>
                    {owner ? 'Managed by' : 'Unclaimed'} <AccountLink id={owner?.id} name={owner?.displayName} />
                </span>
                {place.status === 'live' && (
                    <a className="button quiet" href={`/console/sponsored/new?place=${id}`}>
                        Add a sponsored card
                    </a>
                )}
            </div>
            <Form to={`${here}/listing`} stored={standingForm.fill(place)} submit="Save listing" className="panel">
                <Chips name="tier" label="Tier" type="radio" options={TIER_LABELS} />
                {place.status === 'pending' ? (
                    <a href={`/console/additions/${id}`}>Review this added place</a>
                ) : (
                    <Chips name="status" label="Status" type="radio" options={omit(STATUS_LABELS, ['pending'])} />
                )}
                <Checkbox name="featured" label="Featured" />
            </Form>
            <Form to={here} stored={detailsForm.fill(place)} submit="Save details">
                <h2>Details</h2>
                <BasicsFields />
                <PositionFields areas={areas} />
                <h2>Contact and links</h2>
                <p className="hint">Diners see these only while the place’s tier includes them.</p>
                <ContactFields />
                <LinksFields />
            </Form>
            {owner && (
                <Form to={`${here}/owner`}>
                    <h2>Owner</h2>
                    <p className="hint">
                        After a wrong claim or a sale, remove the owner so that the place can be claimed again. Their
                        header photos, posts, survey, phone number and links are deleted, and they are told by e-mail.
                    </p>
                    <button
                        name="owner"
                        value={owner.id}
                        className="danger"
                        data-question={`Take ${place.name} from ${owner.displayName}? This can’t be undone.`}>
                        Remove owner
                    </button>
                </Form>
            )}
            <LogTable title="Latest decisions" entries={log.items} />
        </PlaceScreen>
    );
}

function saving(placeForm: PlaceForm): (requestContext: RequestContext) => Promise<Outcome> {
    return async ({context, actor, id, form}) => {
        await editAnyPlace(context, actor, id, readEdit(placeForm, form));
        return {next: `${PLACES.href}/${id}`, confirmation: 'Saved.'};
    };
}

export const saveDetails = saving(detailsForm);
export const saveStanding = saving(standingForm);

export async function unclaim({context, actor, id, form}: RequestContext): Promise<Outcome> {
    await removeOwner(context, actor, id, parse(idField().label('The owner').required(), form.owner));
    return {
        next: `${PLACES.href}/${id}`,
        confirmation: 'The owner is removed. Check the details and hours that they left.',
    };
}
