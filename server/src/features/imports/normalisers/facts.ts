import {
    FACT_LABELS,
    findContradiction,
    fromFacts,
    oneForEachTopic,
    type Fact,
    type FactLists,
    type Topic,
} from '@sevenish/contract';
import {compact, difference, uniq} from 'es-toolkit';
import type {Tags} from '../sourceRecord';
import {readDate} from './dates';
import {listReader} from './vocabulary';

/** A value that begins with one of these words. */
const words = (...lists: string[]) => new RegExp(`^(${lists.join('|')})(?![a-z\\d/])`, 'i');

const AYE = 'yes|y|true|t|1|x|[✓✔✅]|ja|oui|s[ií]|only|designated|available';
// Many tags say yes by saying where, when or how: outdoor_seating=sidewalk, delivery=Mo-Fr, drink:beer=draught.
const WHEN = '(mo|tu|we|th|fr|sa|su)([a-z]*days?|[ndeuit])?|\\d\\d?:\\d\\d|24/7|daily|nightly|weekends?';
const WHERE = [
    'sidewalk|pavement|street|parklet|pedestrian|(beer.?)?garden|patio|terrace|balcony|roof(top)?|veranda|porch|deck',
    '(back|court)?yard|atrium|bench|beach|covered|heated|separate|limited|seasonal|summer',
].join('|');
const HOW_MANY = '[1-9]\\d*';
const DRINK = 'served|draught|draft|tap|bottled?|can(ned)?|full|beer|wine|sake|cocktails|licen[sc]ed';

const YES = words(AYE);
const NO = words('no|n|false|f|0|none|not(?! (known|sure))|never|non|nein|unavailable|prohibited');
const ONLY = words('only|all|exclusively|100%');
const NO_ALCOHOL = words('byob?|bring.?your.?own|non.?alcoholic|alcohol.?free');
/** Understood, but too weak to rely on. A diet's "limited" may be one side dish. */
const VAGUE = words('unknown|not (known|sure)|limited|some|on.request|terminal|wired|retail');

const diet = (name: string) => [`diet:${name}`, name, `${name}_options`];
const STEP_FREE = ['wheelchair', 'wheelchair_accessible', 'step_free', 'step_free_access'];
const OUTDOOR = ['outdoor_seating', 'outdoor_seats', 'patio'];
const RESERVATIONS = ['reservation', 'reservations', 'takes_reservations'];
const DRINKS = ['beer', 'wine', 'liquor', 'sake', 'cocktail'].map(drink => `drink:${drink}`).concat('cocktails', 'bar');
const ALL_CARDS = ['payment:cards', 'cards', 'takes_cards', 'accepts_cards'];
const BOTH_CARDS = ['payment:credit_cards', 'payment:debit_cards'];
const SOME_CARDS = [...BOTH_CARDS, 'payment:visa', 'payment:mastercard', 'credit_cards', 'accepts_credit_cards'];
const CASH = ['payment:cash', 'cash', 'takes_cash', 'accepts_cash'];

type Rule = [fact: Fact, keys: string[], value: RegExp];

function yesOrNo(topic: Topic, keys: string[], yes = YES): Rule[] {
    return [
        [`no_${topic}`, keys, NO],
        [topic, keys, yes],
    ];
}

/** Of a topic's rules, the first that fits gives the answer. */
const RULES: Rule[] = [
    ['vegetarian_only', [...diet('vegetarian'), ...diet('vegan')], ONLY],
    ['vegetarian', diet('vegan'), YES],
    ...yesOrNo('vegetarian', diet('vegetarian')),
    ...(['vegan', 'gluten_free', 'halal', 'kosher'] as const).flatMap((name): Rule[] => [
        [`${name}_only`, diet(name), ONLY],
        ...yesOrNo(name, diet(name)),
    ]),
    ['no_vegan', diet('vegetarian'), NO],
    ['partly_step_free', STEP_FREE, words('limited|partial(ly)?|partly')],
    ...yesOrNo('step_free', STEP_FREE),
    ...yesOrNo('outdoor_seating', OUTDOOR, words(AYE, WHERE, WHEN, HOW_MANY)),
    ...yesOrNo('good_for_groups', ['good_for_groups']),
    ['reservations_required', RESERVATIONS, words('required|only|mandatory|members.only')],
    ['reservations', RESERVATIONS, words('recommended|accepted|taken|optional|not (required|needed)')],
    ['no_reservations', RESERVATIONS, words('walk.?ins?.only')],
    ...yesOrNo('reservations', RESERVATIONS),
    ['no_cards', CASH, ONLY],
    ['no_cards', ['cash_only'], YES],
    ...yesOrNo('cards', ALL_CARDS),
    ['cards', SOME_CARDS, YES],
    ['no_cash', [...ALL_CARDS, ...SOME_CARDS], ONLY],
    ['no_cash', ['cards_only', 'card_only', 'cashless'], YES],
    ...yesOrNo('cash', CASH),
    ...yesOrNo('takeaway', ['takeaway', 'takeout', 'take_out'], words(AYE, WHEN)),
    ...yesOrNo('delivery', ['delivery'], words(AYE, WHEN)),
    ['no_alcohol', ['alcohol'], NO_ALCOHOL],
    ...yesOrNo('alcohol', ['alcohol', 'serves_alcohol'], words(AYE, DRINK)),
    ['alcohol', DRINKS, words(AYE, DRINK)],
    ['no_alcohol', DRINKS, NO_ALCOHOL],
    ...yesOrNo('wifi', ['internet_access', 'wifi', 'wi_fi'], words(AYE, 'free|paid|customers|.*(wlan|wi-?fi)')),
    ...yesOrNo('kid_friendly', ['kid_friendly', 'good_for_kids']),
    ['kid_friendly', ['highchair', 'kids_area'], words(AYE, HOW_MANY, 'indoor|outdoor')],
    ...yesOrNo('dog_friendly', ['dog', 'dog_friendly', 'dogs_welcome'], words(AYE, '(un)?leashed|outside|allowed')),
    ...yesOrNo('live_music', ['live_music'], words(AYE, WHEN)),
];

const RULE_KEYS = uniq(RULES.flatMap(([, keys]) => keys));
export const FACT_TAGS = ['amenities', ...RULE_KEYS];

const readList = listReader(FACT_LABELS, {
    step_free: 'wheelchair wheelchair_accessible step_free_access',
    outdoor_seating: 'outdoor patio terrace',
    wifi: 'wlan free_wifi',
    cards: 'credit_cards accepts_credit_cards',
    no_cash: 'cards_only cashless',
    no_alcohol: 'byob',
});

const DRINKING_PLACE = /(^|; *)(bar|pub|biergarten)(;|$)/i;

/** `unreadable` says that some value meant nothing to us, and so left its topic unknown. */
type Reading = FactLists & {unreadable: boolean};

function interpret(tags: Tags): Reading {
    const given = RULE_KEYS.filter(key => tags[key]);
    const fits = ([, keys, value]: Rule, key: string) => keys.includes(key) && value.test(tags[key]!);
    const fitting = RULES.filter(rule => given.some(key => fits(rule, key)));
    const facts = oneForEachTopic(
        compact<Fact | false>([
            ...fitting.map(([fact]) => fact),
            ...readList(tags.amenities),
            BOTH_CARDS.every(key => NO.test(tags[key] ?? '')) && 'no_cards',
            DRINKING_PLACE.test(tags.amenity ?? tags.kind ?? '') && 'alcohol',
        ]),
    );
    const isUnderstood = (key: string) =>
        fitting.some(rule => fits(rule, key)) || NO.test(tags[key]!) || VAGUE.test(tags[key]!);
    return {...fromFacts(difference(facts, findContradiction(facts) ?? [])), unreadable: !given.every(isUnderstood)};
}

const TELLING_TAGS = new Set(['amenity', 'kind', ...FACT_TAGS]);
const MOST_REMEMBERED = 10_000;
// Most places of a large file give the same few answers.
const readings = new Map<string, Reading>();

export function readFacts(tags: Tags): Reading {
    const telling = Object.keys(tags).filter(tag => TELLING_TAGS.has(tag) && tags[tag]);
    const key = JSON.stringify(telling.map(tag => [tag, tags[tag]]));
    const reading = readings.get(key) ?? interpret(tags);
    if (readings.size < MOST_REMEMBERED) {
        readings.set(key, reading);
    }
    return reading;
}

export const CHECKED_TAGS = ['check_date', 'check_date:opening_hours', 'survey:date'];

/** The latest day on which somebody checked the place. A bare year says too little, and a month counts from its start. */
export function readCheckedOn(tags: Tags, today: string): string | null {
    const days = compact(CHECKED_TAGS.map(key => tags[key] && `${readDate(tags[key])}-01`.slice(0, 10)));
    const isReal = (day: string) => day >= '2000' && day <= today && new Date(day).toJSON()?.startsWith(`${day}T`);
    return days.filter(isReal).sort().at(-1) ?? null;
}
