import {AMENITY_LABELS, TOPICS, type Amenity, type Topic} from './amenities';

/** One answer to one topic. A topic with no answer is unknown, which is neither yes nor no. */
export type Fact = Amenity | `no_${Topic}`;

/** Facts as they are stored and sent. */
export interface FactLists {
    amenities: Amenity[];
    lacks: Topic[];
}

interface Question {
    /** Names the topic in a form. */
    title: string;
    /** An answer that is more specific than yes, and its label in a form. */
    finer?: [fact: Amenity, word: string];
    /** The label of a place that lacks it. */
    no: string;
}

const QUESTIONS: Record<Topic, Question> = {
    vegetarian: {title: 'Vegetarian food', finer: ['vegetarian_only', 'Only'], no: 'Nothing vegetarian'},
    vegan: {title: 'Vegan food', finer: ['vegan_only', 'Only'], no: 'Nothing vegan'},
    gluten_free: {title: 'Gluten-free food', finer: ['gluten_free_only', 'Only'], no: 'Nothing gluten-free'},
    halal: {title: 'Halal food', finer: ['halal_only', 'Only'], no: 'Not halal'},
    kosher: {title: 'Kosher food', finer: ['kosher_only', 'Only'], no: 'Not kosher'},
    step_free: {title: 'Step-free', finer: ['partly_step_free', 'Partly'], no: 'Not step-free'},
    outdoor_seating: {title: 'Outdoor seats', no: 'No outdoor seats'},
    good_for_groups: {title: 'Good for groups', no: 'Not for groups'},
    reservations: {title: 'Reservations', finer: ['reservations_required', 'Required'], no: 'No reservations'},
    cards: {title: 'Takes cards', no: 'Cash only'},
    cash: {title: 'Takes cash', no: 'No cash'},
    takeaway: {title: 'Takeout', no: 'No takeout'},
    delivery: {title: 'Delivery', no: 'No delivery'},
    alcohol: {title: 'Serves alcohol', no: 'No alcohol served'},
    wifi: {title: 'Wi-Fi', no: 'No Wi-Fi'},
    kid_friendly: {title: 'Good for kids', no: 'Not for kids'},
    dog_friendly: {title: 'Dogs welcome', no: 'No dogs'},
    live_music: {title: 'Live music', no: 'No live music'},
};

const lackOf = (topic: Topic): Fact => `no_${topic}`;

export const FACT_LABELS = {
    ...AMENITY_LABELS,
    ...Object.fromEntries(TOPICS.map(topic => [lackOf(topic), QUESTIONS[topic].no])),
} as Record<Fact, string>;

/** Labels to show beside a tick or a cross. A cross beside "Cash only" would mean the opposite. */
export const MARKED_FACT_LABELS: Record<Fact, string> = {...FACT_LABELS, no_cards: 'No cards, cash only'};

export const FACTS = Object.keys(FACT_LABELS) as Fact[];

/** A topic as a form asks about it. Leaving it unanswered is the remaining choice. */
export function questionOn(topic: Topic): {title: string; answers: [fact: Fact, word: string][]} {
    const {title, finer} = QUESTIONS[topic];
    return {title, answers: [[topic, 'Yes'], ...(finer ? [finer] : []), [lackOf(topic), 'No']]};
}

const TOPIC_OF = Object.fromEntries(
    TOPICS.flatMap(topic => questionOn(topic).answers.map(([fact]) => [fact, topic])),
) as Record<Fact, Topic>;

export function topicOf(fact: Fact): Topic {
    return TOPIC_OF[fact];
}

export function verdictOf(fact: Fact): 'yes' | 'partly' | 'no' {
    if (fact === 'partly_step_free') {
        return 'partly';
    }
    return fact.startsWith('no_') ? 'no' : 'yes';
}

export function answerTo(topic: Topic, facts: readonly Fact[]): Fact | undefined {
    return facts.find(fact => topicOf(fact) === topic);
}

/** The form's label for the answer to a topic, such as "Only". */
export function wordFor(topic: Topic, facts: readonly Fact[]): string | undefined {
    return questionOn(topic).answers.find(([fact]) => fact === answerTo(topic, facts))?.[1];
}

/** The first answer to each topic, in the topics' order. Those that only a newer server knows are left out. */
export function oneForEachTopic(facts: readonly Fact[]): Fact[] {
    return facts
        .filter((fact, at) => topicOf(fact) && facts.findIndex(other => topicOf(other) === topicOf(fact)) === at)
        .sort((a, b) => TOPICS.indexOf(topicOf(a)) - TOPICS.indexOf(topicOf(b)));
}

export function factsOf({amenities = [], lacks = []}: Partial<FactLists>): Fact[] {
    const finer = amenities.filter(amenity => amenity !== topicOf(amenity));
    return oneForEachTopic([...finer, ...amenities, ...lacks.map(lackOf)]);
}

/** The first answer to a topic wins. A finer yes is listed beside the plain one, so that a filter finds both. */
export function fromFacts(facts: readonly Fact[]): FactLists {
    const answers = oneForEachTopic(facts);
    const topicsWith = (verdict: string) => answers.filter(fact => verdictOf(fact) === verdict).map(topicOf);
    const present = answers.filter((fact): fact is Amenity => verdictOf(fact) !== 'no');
    return {amenities: [...new Set([...topicsWith('yes'), ...present])].sort(), lacks: topicsWith('no').sort()};
}

const EXCLUSIVE: [Fact, Fact][] = [
    ['vegan', 'no_vegetarian'],
    ['vegan_only', 'no_vegetarian'],
    ['no_cards', 'no_cash'],
];

/** Two of these that can't both be true. */
export function findContradiction(facts: readonly Fact[]): [Fact, Fact] | undefined {
    return EXCLUSIVE.find(pair => pair.every(fact => facts.includes(fact)));
}

export function describeContradiction(facts: readonly Fact[]): string | undefined {
    const [one, other] = findContradiction(facts)?.map(fact => FACT_LABELS[fact]) ?? [];
    return one && `“${one}” and “${other}” can’t both be true.`;
}

/** The facts that each fact implies, which needn't be shown beside it. */
const IMPLIED: Partial<Record<Fact, Fact[]>> = {
    vegan_only: ['vegetarian_only', 'vegetarian'],
    vegan: ['vegetarian'],
    no_vegetarian: ['no_vegan'],
    no_cards: ['cash'],
    no_cash: ['cards'],
};

export function impliedBy(facts: readonly Fact[]): Fact[] {
    return facts.flatMap(fact => IMPLIED[fact] ?? []);
}

export function withoutImplied(facts: readonly Fact[]): Fact[] {
    const implied = impliedBy(facts);
    return facts.filter(fact => !implied.includes(fact));
}

/** The facts that most often decide whether a group can go, most important first. */
const DECIDING: Fact[] = [
    'vegan_only',
    'vegetarian_only',
    'gluten_free_only',
    'halal_only',
    'kosher_only',
    'reservations_required',
    'no_cards',
    'vegan',
    'step_free',
    'partly_step_free',
    'no_step_free',
    'halal',
    'kosher',
    'gluten_free',
    'vegetarian',
    'outdoor_seating',
    'good_for_groups',
    'reservations',
    'no_reservations',
    'no_cash',
    'live_music',
    'dog_friendly',
    'kid_friendly',
    'wifi',
];

/** The facts to show in a row: answers to the requested amenities first, then other deciding facts. */
export function decidingFacts(facts: readonly Fact[] = [], wanted: readonly Amenity[] = []): Fact[] {
    const asked = wanted.flatMap(amenity => answerTo(topicOf(amenity), facts) ?? []);
    const told = withoutImplied(facts);
    return [...new Set([...asked, ...DECIDING.filter(fact => told.includes(fact))])];
}
