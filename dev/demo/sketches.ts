import type {Cuisine, Fact, Tier} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import type {Dice} from './dice';
import {ALDERPORT, FERNHILL, isBuildable, type Spot, type Town} from './geography';
import {KITCHENS, type Kitchen} from './kitchens';
import {TABLECLOTH_COLORS, type Tablecloth} from './pictures';

const PLACES_IN_FERNHILL = 80;
const CLAIMED_SHARE = 0.18;
const OFF_THE_KERB = 0.12;
// prettier-ignore
const EXTRAS: [fact: Fact, percent: number][] = [
    ['step_free', 35], ['partly_step_free', 10], ['no_step_free', 10], ['outdoor_seating', 35], ['no_outdoor_seating', 25],
    ['good_for_groups', 25], ['no_reservations', 10], ['no_cards', 6], ['wifi', 25], ['dog_friendly', 15], ['kid_friendly', 20],
];

const someExtras = (dice: Dice, share: number) =>
    EXTRAS.filter(([, percent]) => dice.chance(percent * share)).map(([fact]) => fact);

/** A place before it is stored. */
export interface Sketch {
    name: string;
    kitchen: Kitchen;
    town: Town;
    spot: Spot;
    tier: Tier;
    cloth: Tablecloth;
    photoCount: number;
    facts: readonly Fact[];
    otherNames?: string[];
    /** The kitchen's, unless told. */
    cuisines?: Cuisine[];
    lacksAddress?: boolean;
    checkedDaysAgo?: number;
    hours?: Kitchen['hours'][number];
    priceLevel?: number;
    featured?: boolean;
}

const central = {town: ALDERPORT, photoCount: 3, checkedDaysAgo: 45, tier: 'premium'} as const;
const ROOMY = ['step_free', 'outdoor_seating', 'good_for_groups'] as const;

/** The places that the rest of the demo talks about, a short walk from where a new phone stands. */
export const KNOWN_PLACES = {
    nightOwl: {
        ...central,
        name: 'Night Owl Noodles',
        kitchen: KITCHENS.ramen,
        facts: [...ROOMY, 'vegan', 'vegetarian', 'takeaway', 'no_reservations'],
        spot: [0.8, 0.12],
        cloth: 'orange',
        hours: 'late',
        priceLevel: 2,
    },
    fornoNove: {
        ...central,
        name: 'Forno Nove',
        kitchen: KITCHENS.pizza,
        otherNames: ['Oven Nine'],
        facts: [...ROOMY, ...KITCHENS.pizza.facts, 'reservations', 'alcohol'],
        spot: [-0.8, 1.12],
        cloth: 'violet',
        hours: 'allDay',
        priceLevel: 3,
    },
    casaColibri: {
        ...central,
        name: 'Casa Colibrí',
        kitchen: KITCHENS.mexican,
        otherNames: ['Hummingbird House'],
        facts: [...ROOMY, ...KITCHENS.mexican.facts],
        spot: [1.3, -1.12],
        cloth: 'teal',
        hours: 'always',
        priceLevel: 1,
        featured: true,
    },
    greenhouse: {
        ...central,
        name: 'Greenhouse',
        kitchen: KITCHENS.vegan,
        facts: [...ROOMY, ...KITCHENS.vegan.facts, 'no_reservations', 'no_cash'],
        spot: [-1.4, -0.88],
        cloth: 'yellow',
        hours: 'allDay',
        priceLevel: 2,
        tier: 'basic',
    },
    sushiKaze: {
        ...central,
        name: 'Sushi Kaze',
        kitchen: KITCHENS.sushi,
        otherNames: ['Kaze Omakase'],
        facts: ['reservations_required', 'alcohol', 'partly_step_free', 'no_outdoor_seating', 'no_vegan'],
        spot: [0.6, 1.88],
        cloth: 'navy',
        hours: 'twoSittings',
        priceLevel: 4,
    },
    cedarHouse: {
        ...central,
        name: 'Cedar House',
        kitchen: KITCHENS.lebanese,
        otherNames: ['Beit el Arz'],
        facts: [...ROOMY, ...KITCHENS.lebanese.facts, 'no_alcohol'],
        spot: [-0.3, -1.88],
        cloth: 'green',
        hours: 'night',
        priceLevel: 2,
        tier: 'free',
    },
    corner: {
        ...central,
        name: 'The Corner Spoon',
        kitchen: KITCHENS.diner,
        facts: [...KITCHENS.diner.facts, 'no_step_free', 'no_cards'],
        spot: [-1.85, 0.12],
        cloth: 'rose',
        hours: 'always',
        priceLevel: 1,
        tier: 'none',
        photoCount: 0,
    },
} satisfies Record<string, Sketch>;

/** On a street, and likelier near the centre, whose first two blocks are kept for the known places. */
function findSpot(dice: Dice, town: Town): Spot {
    const blocks = 2 + (town.reach - 3) * (dice.between(0, 1000) / 1000) ** 0.8;
    const bearing = (dice.between(0, 999) / 1000) * 2 * Math.PI;
    const north = Math.round(blocks * Math.cos(bearing)) + dice.pick([-OFF_THE_KERB, OFF_THE_KERB]);
    const spot: Spot = [blocks * Math.sin(bearing), north];
    return isBuildable(town, spot) && Math.hypot(...spot) > 2 ? spot : findSpot(dice, town);
}

type Sited = Pick<Sketch, 'name' | 'kitchen' | 'town' | 'spot' | 'cloth'>;

/** From the centre outwards. */
function siteIn(dice: Dice, town: Town, signs: Pick<Sketch, 'name' | 'kitchen'>[]): Sited[] {
    const sited = signs.map(sign => ({...sign, town, spot: findSpot(dice, town), cloth: dice.pick(TABLECLOTH_COLORS)}));
    return sortBy(sited, [({spot}) => Math.hypot(...spot)]);
}

/** As in a town where owners and diners have been at work for a while. */
function sketchTended(dice: Dice, place: Sited, isCentral: boolean): Sketch {
    const claimed = isCentral && dice.chance(85);
    const sparse = !claimed && dice.chance(12);
    return {
        ...place,
        tier: claimed ? dice.pick<Tier>(['free', 'basic', 'premium', 'premium']) : 'none',
        featured: claimed && dice.chance(15),
        photoCount: claimed ? 1 : 0,
        facts: sparse ? [] : [...place.kitchen.facts, ...someExtras(dice, 1)],
        checkedDaysAgo: sparse ? undefined : dice.between(5, 200),
        hours: sparse ? undefined : dice.pick(place.kitchen.hours),
        priceLevel: sparse ? undefined : dice.pick(place.kitchen.prices),
    };
}

/** As an import from OpenStreetMap leaves a place: no owner, photo or price, and the rest about as often as there. */
function sketchImported(dice: Dice, place: Sited): Sketch {
    return {
        ...place,
        tier: 'none',
        photoCount: 0,
        cuisines: dice.chance(70) ? place.kitchen.cuisines.slice(0, 1) : [],
        lacksAddress: dice.chance(20),
        facts: dice.chance(45) ? [...place.kitchen.facts, ...someExtras(dice, 0.6)] : [],
        checkedDaysAgo: dice.chance(40) ? dice.between(30, 1400) : undefined,
        hours: dice.chance(50) ? dice.pick(place.kitchen.hours) : undefined,
    };
}

export function sketchPlaces(dice: Dice): Sketch[] {
    const signs = dice.shuffle(
        Object.values<Kitchen>(KITCHENS).flatMap(kitchen =>
            kitchen.signs.flatMap(sign => kitchen.words.map(word => ({name: sign.replace('*', word), kitchen}))),
        ),
    );
    const alderport = siteIn(dice, ALDERPORT, signs.slice(PLACES_IN_FERNHILL));
    return [
        ...Object.values(KNOWN_PLACES),
        ...alderport.map((place, rank) => sketchTended(dice, place, rank < alderport.length * CLAIMED_SHARE)),
        ...siteIn(dice, FERNHILL, signs.slice(0, PLACES_IN_FERNHILL)).map(place => sketchImported(dice, place)),
    ];
}
