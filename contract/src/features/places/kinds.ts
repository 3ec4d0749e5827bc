/** What sort of business a place is, whatever it cooks. The keys are OpenStreetMap's values of `amenity`. */
export const PLACE_KIND_LABELS = {
    restaurant: 'Restaurant',
    cafe: 'Café',
    bar: 'Bar',
    pub: 'Pub',
    fast_food: 'Fast food',
    food_court: 'Food court',
    ice_cream: 'Ice cream',
    biergarten: 'Beer garden',
} as const;

export type PlaceKind = keyof typeof PLACE_KIND_LABELS;

export const PLACE_KINDS = Object.keys(PLACE_KIND_LABELS) as PlaceKind[];
