import {englishDataset, englishRecommendedTransformers, RegExpMatcher, type MatchPayload} from 'obscenity';

const matcher = new RegExpMatcher({...englishDataset.build(), ...englishRecommendedTransformers});

// Dishes, drinks and names in which a listed word stands whole.
const INNOCENT_PHRASES = new RegExp(
    `\\b(${[
        '(mole|arroz|frijol|recado|relleno|gato|toro|gallo|rio|pato|cerdo|ajo|vino|caf[eé]|t[eé]) negros?',
        'frijoles negros',
        '(spotted|moby)[ -]dick',
        "dick(ey)?[’']s",
        'negro modelo',
        '(bar|caf[eé]|deli|shop|pub|bakery|restaurant)[ -]cum',
        '(fat|arrogant|dirty) bastard (wine|ale|beer|on tap)',
        'slutty (brownies?|vegan)',
        'cock (sauce|tavern|inn|soup)',
        '(con|de) rape|rape (a la|al|en salsa)',
        'retard(ed)? (sour)?dough',
        'cock[ -](a[ -]leekie|(and|&|n) bull)',
        'faggots? (and|&|with|in) (peas|mash|gravy|chips)',
        '(broccoli|cime di) rape',
        'sex on the beach',
        'porn ?star martinis?',
        'food porn',
        'cum laude',
        'bich',
        'cummings',
        'rapee',
    ].join('|')})\\b`,
    'giu',
);

// These offend inside any word. The rest are also parts of cumin, assorted, artisanal and fagioli.
const UNMISTAKABLE = new Set(['fuck', 'nigger', 'bitch']);
const RUDE_START = /^(|bull|horse|dog|dip|bat|ape|mother)$/i;
const RUDE_ENDING = /^(.?(ed|er|ing|y|iest|ot)|d|e|hole|head|face|hat|wipe|bag|show|sucker|you|)s?$/i;

interface RudeWord {
    /** The list's word that it matched. */
    listed: string;
    /** The whole word, as typed. */
    word: string;
    /** False when the match is only a part of some longer word. */
    standsWhole: boolean;
}

function rudeWordAt(text: string, match: MatchPayload): RudeWord | undefined {
    const matched = text.slice(match.startIndex, match.endIndex + 1);
    // Prices and house numbers read as letters to the matcher: 455 is not an insult, and neither is Fu.
    if (matched.length < 3 || !/\p{L}/u.test(matched)) {
        return undefined;
    }
    const {originalWord: listed = ''} = englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata ?? {};
    const [start = ''] = /\p{L}*$/u.exec(text.slice(0, match.startIndex)) ?? [];
    const [ending = ''] = /^\p{L}*/u.exec(text.slice(match.endIndex + 1)) ?? [];
    const standsWhole = RUDE_START.test(start) && RUDE_ENDING.test(ending);
    const isRude = standsWhole || (UNMISTAKABLE.has(listed) && matched.length > 3);
    return isRude ? {listed, word: start + matched + ending, standsWhole} : undefined;
}

function rudeWordsIn(text: string): RudeWord[] {
    const rest = text.replace(INNOCENT_PHRASES, ' ');
    return matcher.getAllMatches(rest).flatMap(match => rudeWordAt(rest, match) ?? []);
}

/** Whether public text should wait for a moderator. English only. */
export function isOffensive(text: string): boolean {
    return rudeWordsIn(text).length > 0;
}

// Listed words that are given names or surnames somewhere, alone or with an ending.
const ALSO_NAMES = new Set(
    'abo abeed anal anus arse ass bastard boob cock cum dick dyke fag felch hooker kike negro porn prick rape scat semen tit wank'.split(
        ' ',
    ),
);
const NAME_SPELLINGS = /^(fuk|fock|fück|phuc?k)/i;
const NEVER_A_NAME = /[^\p{L}]|^fags?$|(head|hole|face|hat|wipe|bag|sucker|got|ist)s?$/iu;

function couldBeAName({listed, word, standsWhole}: RudeWord): boolean {
    const isPartOfOne = !standsWhole && listed !== 'nigger';
    return (isPartOfOne || ALSO_NAMES.has(listed) || NAME_SPELLINGS.test(word)) && !NEVER_A_NAME.test(word);
}

/** A name is refused and not held, so only what is nobody's real name counts. */
export function isOffensiveName(name: string): boolean {
    return !rudeWordsIn(name).every(couldBeAName);
}
