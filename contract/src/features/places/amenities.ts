export const AMENITY_LABELS = {
    vegetarian: 'Vegetarian options',
    vegan: 'Vegan options',
    gluten_free: 'Gluten-free options',
    halal: 'Halal',
    kosher: 'Kosher',
    step_free: 'Step-free access',
    outdoor_seating: 'Outdoor seating',
    good_for_groups: 'Good for groups',
    reservations: 'Takes reservations',
    takeaway: 'Takeout',
    delivery: 'Delivery',
    alcohol: 'Serves alcohol',
    wifi: 'Wi-Fi',
    kid_friendly: 'Good for kids',
    dog_friendly: 'Dogs welcome',
    live_music: 'Live music',
} as const;

export type Amenity = keyof typeof AMENITY_LABELS;

export const AMENITIES = Object.keys(AMENITY_LABELS) as Amenity[];
