export type Verdict = 'yes' | 'no' | 'perhaps';

const anyOf = (patterns: string) => `\\b(${patterns.trim().split(/,\s+/).join('|')})`;
const anywhere = (patterns: string) => new RegExp(`${anyOf(patterns)}s?(?![a-zà-ÿ])`, 'i');
const atTheEnd = (patterns: string) =>
    new RegExp(`${anyOf(patterns)}s?([\\s,.#-]+(the|inc|llc|co|company|stores?|no|\\d+[a-z]?))*\\.?$`, 'i');

const INSTITUTION = atTheEnd(`
    (elementary|middle|high|charter|nursery) school, pre-?school, hospital, (senior|child ?care) center`);

const EATING_OUT = anywhere(`
    [a-z]*restaurante?, ristorante, [a-z]*caff?[eé], bar, pub, deli, delicatessen, grill, coffee, pizza, pizzeria,
    taqueria, bakery, bistro, diner, sushi, tavern, saloon, lounge, eatery, trattoria, brewery, (steak|ale) ?house`);

const NOT_FOR_DINERS = [
    anywhere(`
        elementary, high school, montessori, child development, children'?s center, day ?care, hospital, hospice,
        medical (center|ctr), convalescent, senior (center|meal|service|housing|community|day|health|citizen),
        adult day, day health, assisted living, (care|retirement|nursing) home, for (the )?(elderly|aged), food bank,
        meals on wheels, salvation army, ymca, baptist, methodist, presbyterian,
        (community|recreation|neighborhood|youth) (center|ctr|service)`),
    anywhere(`
        super ?market, (meat|produce|mini) market, (food|mini)[ -]?mart, (food|liquor|grocery|drug) store,
        convenience, smoke shop, 7-eleven, chevron, unocal, union 76, costco, cost plus, safeway, trader joe'?s,
        walgreens, williams-sonoma, general nutrition`),
    anywhere(`
        employee.{0,20}cafeteria, (banquet|staff|prep|bsmt) kitchen, (floor|flr?\\.?) (pantry|kitchen), store ?room,
        dry storage, scullery, vending`),
    atTheEnd('car ?wash, produce, tobacco, wholesale'),
];

// Mostly shops, caterers and institutions, but restaurants and bars borrow such names too.
const SELDOM_FOR_DINERS = [
    atTheEnd(`
        (?<!\\b(on|at|old) )(market|mkt|church|school), mart, pharmacy, commiss?ary, (natural|health) food, meat,
        poultry, shell, trading, academy, university, cathedral, hotel, center`),
    anywhere(`
        liquor, grocery, grocer, catering, caterer, concession, theat(er|re), cinema, main kitchen, congregation,
        (yacht|boat|golf|tennis|athletic|residence) club`),
];

/** Whether a row of a permit list with no kinds is somewhere to eat or drink, by what its name says. */
export function classifyName(name: string, hasCuisine: boolean): Verdict {
    if (INSTITUTION.test(name)) {
        return 'no';
    }
    if (hasCuisine || EATING_OUT.test(name)) {
        return 'yes';
    }
    const says = (patterns: RegExp[]) => patterns.some(pattern => pattern.test(name));
    return says(NOT_FOR_DINERS) ? 'no' : says(SELDOM_FOR_DINERS) ? 'perhaps' : 'yes';
}
