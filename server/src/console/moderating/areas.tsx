import {mdiMapOutline} from '@mdi/js';
import {parse, type Area, type Box} from '@sevenish/contract';
import {round} from 'es-toolkit';
import type {ReactElement} from 'react';
import {
    addArea,
    areaDetailsSchema,
    boxBetween,
    editArea,
    listAreas,
    removeArea,
    requireArea,
} from '../../features/areas';
import {formatPoint, readPoint} from '../parsers/addresses';
import {readAll, readField, sameVersion, textOf, type Values} from '../parsers/values';
import {TextField} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, RequestContext} from '../requestContext';

const LIST = {href: '/console/areas', label: 'Areas'};
const EDGE_DECIMALS = 7;

function fill({name, timeZone, bbox}: Area): Values {
    const [west, south, east, north] = bbox.map(edge => round(edge, EDGE_DECIMALS)) as Box;
    return {
        name,
        timeZone,
        southWest: formatPoint({lat: south, lng: west}),
        northEast: formatPoint({lat: north, lng: east}),
    };
}

function readBox(form: Values): Box {
    const [southWest, northEast] = readAll(
        () => readField(form, 'southWest', readPoint),
        () => readField(form, 'northEast', readPoint),
    );
    return boxBetween(southWest, northEast);
}

export async function list({context, paging}: RequestContext): Promise<ReactElement> {
    const empty = (
        <Empty icon={mdiMapOutline} title="No areas yet">
            Add one here, or import a city’s places.
        </Empty>
    );
    return (
        <Screen
            title="Areas"
            lead="The cities that Sevenish covers. Every live place belongs to one."
            action={{href: `${LIST.href}/new`, label: 'Add an area'}}>
            <PagedList page={await listAreas(context.db, paging)} look="rows" empty={empty}>
                {area => <Row href={`${LIST.href}/${area.id}`} title={area.name} subtitle={area.timeZone} />}
            </PagedList>
        </Screen>
    );
}

export async function editor({context, id}: RequestContext): Promise<ReactElement> {
    const area = id ? await requireArea(context.db, {id}) : undefined;
    return (
        <Screen title={area?.name ?? 'New area'} back={LIST}>
            <Form to={`${LIST.href}/${id || 'new'}`} stored={area && fill(area)} submit="Save area">
                <TextField name="name" label="Name" />
                <div className="pair">
                    <TextField name="southWest" label="South-west corner" hint="Latitude, longitude" />
                    <TextField name="northEast" label="North-east corner" hint="Latitude, longitude" />
                </div>
                <TextField name="timeZone" label="Time zone" hint="Leave it empty for the zone at the area’s centre." />
            </Form>
            {area && (
                <Action
                    to={`${LIST.href}/${id}/delete`}
                    label="Delete area"
                    look="danger"
                    question={`Delete ${area.name} and its sponsored cards?`}
                />
            )}
        </Screen>
    );
}

export async function save({context, actor, id, form}: RequestContext): Promise<Outcome> {
    const timeZone = textOf(form, 'timeZone').trim().replaceAll(' ', '_');
    const [named, bbox] = readAll(
        () => parse(areaDetailsSchema.omit(['bbox']), {name: form.name, timeZone}),
        () => readBox(form),
    );
    const details = {...named, bbox};
    const {area} = await (id
        ? editArea(context, actor, {...details, id}, sameVersion(form, fill))
        : addArea(context, actor, details));
    return {next: LIST.href, confirmation: `Saved ${area.name}, on ${area.timeZone} time.`};
}

export async function remove({context, actor, id}: RequestContext): Promise<Outcome> {
    const {area} = await removeArea(context, actor, id);
    return {next: LIST.href, confirmation: `Deleted ${area.name}.`};
}
