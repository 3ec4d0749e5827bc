const TOPIC_LABELS = {
    vegetarian: 'Vegetarian options',
    vegan: 'Vegan options',
    gluten_free: 'Gluten-free options',
    halal: 'Halal',
    kosher: 'Kosher',
    step_free: 'Step-free',
    outdoor_seating: 'Outdoor seats',
    good_for_groups: 'Good for groups',
    reservations: 'Takes reservations',
    cards: 'Takes cards',
    cash: 'Takes cash',
    takeaway: 'Takeout',
    delivery: 'Delivery',
    alcohol: 'Serves alcohol',
    wifi: 'Wi-Fi',
    kid_friendly: 'Good for kids',
    dog_friendly: 'Dogs welcome',
    live_music: 'Live music',
} as const;

/** What a place can be known to have, or to lack. */
export type Topic = keyof typeof TOPIC_LABELS;

export const TOPICS = Object.keys(TOPIC_LABELS) as Topic[];

/** Labels for each topic, and for the answers that are more specific than yes. */
export const AMENITY_LABELS = {
    ...TOPIC_LABELS,
    vegetarian_only: 'All vegetarian',
    vegan_only: 'All vegan',
    gluten_free_only: 'All gluten-free',
    halal_only: 'All halal',
    kosher_only: 'All kosher',
    partly_step_free: 'Partly step-free',
    reservations_required: 'Reservation required',
} as const;

export type Amenity = keyof typeof AMENITY_LABELS;

export const AMENITIES = Object.keys(AMENITY_LABELS) as Amenity[];
