import {
    choice,
    describeWeek,
    FACTS,
    factsOf,
    fromFacts,
    impliedBy,
    id,
    ownerDetailsSchema,
    parse,
    placeDetailsSchema,
    TIERS,
    WEEKDAY_NAMES,
} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {array, object} from 'yup';
import type {PlaceChanges, PlaceEdit, PlaceWithHours} from '../../features/places';
import {tidyLink, tidyPhone} from '../../platform/text/pasted';
import {formatPoint, readPoint} from '../parsers/addresses';
import {readDayHours} from '../parsers/times';
import {listOf, readAll, readField, sameVersion, textOf, type Values} from '../parsers/values';

/** Converts some of a place's fields to form values and back. */
export interface PlaceForm {
    fill(place: PlaceWithHours): Values;
    read(form: Values): PlaceChanges;
}

const basicsSchema = placeDetailsSchema
    .pick(['name', 'address', 'cuisines', 'priceLevel'])
    .shape({facts: array(choice(FACTS).label('A fact').required()).required()});
const hoursSchema = placeDetailsSchema.pick(['hours']);
const standingSchema = object({
    tier: choice(TIERS).label('The tier').required(),
    status: choice(['live', 'hidden']).label('The status'),
});

export const basicsForm: PlaceForm = {
    fill: ({name, address, cuisines, amenities, lacks, priceLevel}) => ({
        name,
        address,
        cuisines,
        facts: factsOf({amenities, lacks}),
        priceLevel: priceLevel?.toString(),
    }),
    read(form) {
        const {facts, ...basics} = parse(basicsSchema, {
            ...form,
            cuisines: listOf(form, 'cuisines'),
            facts: listOf(form, 'facts'),
            priceLevel: form.priceLevel || null,
        });
        return {...basics, ...fromFacts([...facts, ...impliedBy(facts)])};
    },
};

export const hoursForm: PlaceForm = {
    fill: ({hours}) => Object.fromEntries(describeWeek(hours).map(({name, spans}) => [name, spans.join(', ')])),
    read(form) {
        const days = readAll(...WEEKDAY_NAMES.map(name => () => readField(form, name, readDayHours)));
        return parse(hoursSchema, {hours: days.flatMap((spans, weekday) => spans.map(span => ({weekday, ...span})))});
    },
};

export const contactForm: PlaceForm = {
    fill: ({contactPhone, website, socials}) => ({contactPhone, website, socials: socials.join('\n')}),
    read: form =>
        parse(ownerDetailsSchema, {
            contactPhone: tidyPhone(textOf(form, 'contactPhone')),
            website: tidyLink(textOf(form, 'website')),
            socials: uniq(compact(textOf(form, 'socials').split(/[,;]?(?:\s|$)|[,;](?=https?:|www\.)/)).map(tidyLink)),
        }),
};

export const linksForm: PlaceForm = {
    fill: ({menuUrl, cameraStreamUrl}) => ({menuUrl, cameraStreamUrl}),
    read: form =>
        parse(ownerDetailsSchema, {
            menuUrl: tidyLink(textOf(form, 'menuUrl')),
            cameraStreamUrl: tidyLink(textOf(form, 'cameraStreamUrl')),
        }),
};

export const positionForm: PlaceForm = {
    fill: place => ({position: formatPoint(place), areaId: place.areaId}),
    read: form => ({
        ...readField(form, 'position', readPoint),
        areaId: readField(form, 'areaId', typed => parse(id().label('The area').nullable(), typed || null)),
    }),
};

export const standingForm: PlaceForm = {
    fill: ({tier, status, featured}) => ({tier, status, featured: featured ? 'on' : ''}),
    read: form => ({...parse(standingSchema, form), featured: Boolean(form.featured)}),
};

export function joinForms(...forms: PlaceForm[]): PlaceForm {
    return {
        fill: place => Object.assign({}, ...forms.map(({fill}) => fill(place))),
        read: typed => Object.assign({}, ...readAll(...forms.map(form => () => form.read(typed)))),
    };
}

/** The posted changes, with a check that nobody has changed those fields since the form was rendered. */
export function readEdit({read, fill}: PlaceForm, posted: Values): PlaceEdit {
    return {changes: read(posted), check: sameVersion(posted, fill)};
}
