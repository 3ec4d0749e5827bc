import {mdiMagnify} from '@mdi/js';
import {id as idField, parse, Refusal, TIER_LABELS} from '@sevenish/contract';
import {compact, isEqual, lowerCase, omit} from 'es-toolkit';
import type {ReactElement} from 'react';
import {allAreas} from '../../features/areas/areaQueries';
import {removeOwner} from '../../features/claims/ownerRemovalService';
import {recordRestored} from '../../features/moderation/reportGroups/decisionQueries';
import {updatePlace} from '../../features/places/editing/editQueries';
import type {PlaceWithHours} from '../../features/places/placeQueries';
import {Checkbox, Chips, TextField} from '../parts/fields';
import {Form, SearchForm} from '../parts/Form';
import {TierChip} from '../parts/labels';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {beginEdit, readPlace} from '../placeForms/editing';
import {AreaSelect, BasicsFields, ContactFields, HoursFields, LinksFields, PositionFields} from '../placeForms/fields';
import {
    basicsForm,
    contactForm,
    hoursForm,
    joinForms,
    linksForm,
    standingForm,
    positionForm,
    type PlaceForm,
} from '../placeForms/forms';
import type {Outcome, RequestContext} from '../requestContext';
import {findPlaces} from '../../features/places/editing/finderService';
import {AccountLink} from './links';
import {moderate, readLog, type Decision} from '../../features/moderation/logService';
import {LogTable} from './logPage';
import {PLACES, PlaceScreen} from './PlaceScreen';
import {STATUS_LABELS, StatusChip} from './PlaceSummary';

const FIELD_NAMES: Record<string, string> = {areaId: 'area', menuUrl: 'menu link', cameraStreamUrl: 'camera link'};

const detailsForm = joinForms(basicsForm, positionForm, hoursForm, contactForm, linksForm);

export async function finder({context: {db}, query, paging}: RequestContext): Promise<ReactElement> {
    const [page, areas] = await Promise.all([findPlaces(db, query, paging), allAreas(db)]);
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

export async function editor({context: {db}, id}: RequestContext): Promise<ReactElement> {
    const [place, areas, log] = await Promise.all([
        readPlace(db, id),
        allAreas(db),
        readLog(db, {restaurantId: id}, {}),
    ]);
    const owner = await db('users').where({id: place.ownerUserId}).first('id', 'displayName as name');
    const here = `${PLACES.href}/${id}`;
    return (
        <PlaceScreen place={place}>
            <div className="heading">
                <span>
                    {owner ? 'Managed by' : 'Unclaimed'} <AccountLink {...owner} />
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
                <h2>Hours</h2>
                <HoursFields />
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
                        data-question={`Take ${place.name} from ${owner.name}? This can’t be undone.`}>
                        Remove owner
                    </button>
                </Form>
            )}
            <LogTable title="Latest decisions" entries={log.items} />
        </PlaceScreen>
    );
}

function save(
    requestContext: RequestContext,
    form: PlaceForm,
    describe: (place: PlaceWithHours, changedFields: string[]) => Decision,
): Promise<Outcome> {
    const {id} = requestContext;
    return moderate(requestContext, async trx => {
        const {before, changes} = await beginEdit(trx, id, form, requestContext.form);
        if (before.status === 'pending' && changes.status) {
            throw Refusal.ofField('status', 'Approve or reject this place under Added places.');
        }
        await updatePlace(trx, id, changes);
        if (changes.status === 'live') {
            await recordRestored(trx, {targetType: 'place', targetId: id});
        }
        const after = await readPlace(trx, id);
        const [was, now] = [form.fill(before), form.fill(after)];
        const changed = Object.keys(now).filter(field => !isEqual(was[field], now[field]));
        return {
            next: `${PLACES.href}/${id}`,
            confirmation: 'Saved.',
            log: changed.length > 0 ? {...describe(after, changed), restaurantId: id} : [],
        };
    });
}

export function saveDetails(requestContext: RequestContext): Promise<Outcome> {
    return save(requestContext, detailsForm, (_place, fields) => ({
        action: 'Edited a place',
        detail: `Changed ${fields.map(field => FIELD_NAMES[field] ?? field.replace(/^[a-z].*/, lowerCase)).join(', ')}`,
    }));
}

export function saveStanding(requestContext: RequestContext): Promise<Outcome> {
    return save(requestContext, standingForm, ({status, tier, featured}) => ({
        action: 'Changed a listing',
        detail: `${STATUS_LABELS[status]}, tier ${TIER_LABELS[tier]}, ${featured ? 'featured' : 'not featured'}`,
    }));
}

export function unclaim(requestContext: RequestContext): Promise<Outcome> {
    const {context, id, form} = requestContext;
    const personId = parse(idField().label('The owner').required(), form.owner);
    return moderate(requestContext, async trx => {
        await removeOwner(context, trx, id, personId);
        return {
            next: `${PLACES.href}/${id}`,
            confirmation: 'The owner is removed. Check the details and hours that they left.',
            log: {action: 'Removed an owner', restaurantId: id, personId},
        };
    });
}
