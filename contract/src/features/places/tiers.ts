/** From lowest to highest. A place that nobody has claimed has none. */
export const TIERS = ['none', 'free', 'basic', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_LABELS: Record<Tier, string> = {none: 'None', free: 'Free', basic: 'Basic', premium: 'Premium'};

/** The lowest tier that has each perk. */
export const PERK_TIERS = {
    headerPhotos: 'free',
    contactDetails: 'basic',
    menu: 'premium',
    posts: 'premium',
    camera: 'premium',
    survey: 'premium',
    messages: 'premium',
} as const satisfies Record<string, Tier>;
export type Perk = keyof typeof PERK_TIERS;

export function tierAllows(tier: Tier, perk: Perk): boolean {
    return TIERS.indexOf(tier) >= TIERS.indexOf(PERK_TIERS[perk]);
}

export function tiersWith(perk: Perk): Tier[] {
    return TIERS.filter(tier => tierAllows(tier, perk));
}
