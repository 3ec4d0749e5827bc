import type {Amenity, Tier} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import type {Dice} from './dice';
import {ALDERPORT, FERNHILL, isBuildable, type Spot, type Town} from './geography';
import {KITCHENS, type Kitchen} from './kitchens';
import {TABLECLOTH_COLORS, type Tablecloth} from './pictures';

const PLACES_IN_FERNHILL = 80;
const CLAIMED_SHARE = 0.18;
const OFF_THE_KERB = 0.12;
const EXTRAS: Amenity[] = ['step_free', 'outdoor_seating', 'good_for_groups', 'wifi', 'dog_friendly', 'kid_friendly'];

/** A place before it is stored. One with no hours or price is as sparse as an imported place can be. */
export interface Sketch {
    name: string;
    kitchen: Kitchen;
    town: Town;
    spot: Spot;
    tier: Tier;
    cloth: Tablecloth;
    photoCount: number;
    amenities: Amenity[];
    hours?: Kitchen['hours'][number];
    priceLevel?: number;
    featured?: boolean;
}

const central = {town: ALDERPORT, photoCount: 3, amenities: EXTRAS.slice(0, 3), tier: 'premium'} as const;

/** The places that the rest of the demo talks about, a short walk from where a new phone stands. */
export const KNOWN_PLACES = {
    nightOwl: {
        ...central,
        name: 'Night Owl Noodles',
        kitchen: KITCHENS.ramen,
        spot: [0.8, 0.12],
        cloth: 'orange',
        hours: 'late',
        priceLevel: 2,
    },
    fornoNove: {
        ...central,
        name: 'Forno Nove',
        kitchen: KITCHENS.pizza,
        spot: [-0.8, 1.12],
        cloth: 'violet',
        hours: 'allDay',
        priceLevel: 3,
    },
    casaColibri: {
        ...central,
        name: 'Casa Colibrí',
        kitchen: KITCHENS.mexican,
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
        spot: [0.6, 1.88],
        cloth: 'navy',
        hours: 'twoSittings',
        priceLevel: 4,
    },
    cedarHouse: {
        ...central,
        name: 'Cedar House',
        kitchen: KITCHENS.lebanese,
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

function sketchTown(dice: Dice, town: Town, signs: Pick<Sketch, 'name' | 'kitchen'>[]): Sketch[] {
    const sited = signs.map(sign => ({...sign, spot: findSpot(dice, town)}));
    return sortBy(sited, [({spot}) => Math.hypot(...spot)]).map((place, rank): Sketch => {
        const claimed = rank < sited.length * CLAIMED_SHARE && dice.chance(85);
        const sparse = !claimed && dice.chance(12);
        return {
            ...place,
            town,
            tier: claimed ? dice.pick<Tier>(['free', 'basic', 'premium', 'premium']) : 'none',
            featured: claimed && dice.chance(15),
            cloth: dice.pick(TABLECLOTH_COLORS),
            photoCount: claimed ? 1 : 0,
            amenities: EXTRAS.filter(() => !sparse && dice.chance(35)),
            hours: sparse ? undefined : dice.pick(place.kitchen.hours),
            priceLevel: sparse ? undefined : dice.pick(place.kitchen.prices),
        };
    });
}

export function sketchPlaces(dice: Dice): Sketch[] {
    const signs = dice.shuffle(
        Object.values<Kitchen>(KITCHENS).flatMap(kitchen =>
            kitchen.signs.flatMap(sign => kitchen.words.map(word => ({name: sign.replace('*', word), kitchen}))),
        ),
    );
    return [
        ...Object.values(KNOWN_PLACES),
        ...sketchTown(dice, ALDERPORT, signs.slice(PLACES_IN_FERNHILL)),
        ...sketchTown(dice, FERNHILL, signs.slice(0, PLACES_IN_FERNHILL)),
    ];
}
