import {englishDataset, englishRecommendedTransformers, RegExpMatcher, type MatchPayload} from 'obscenity';

const matcher = new RegExpMatcher({...englishDataset.build(), ...englishRecommendedTransformers});

// Dishes, drinks and names in which a listed word stands whole.
const INNOCENT_PHRASES = new RegExp(
    `\\b(${[
        '(mole|arroz|frijol|recado|relleno|gato|toro|gallo|rio|pato|cerdo|ajo|caf[eé]|t[eé]) negros?',
        'frijoles negros',
        '(spotted|moby)[ -]dick',
        "dick[’']s",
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
const RUDE_START = /^(|bull|horse|dog|dip|bat|ape)$/i;
const RUDE_ENDING = /^(.?(ed|er|ing|y|iest|ot)|d|e|hole|head|face|hat|wipe|bag|show|sucker|)s?$/i;

function isRudeWord(text: string, match: MatchPayload): boolean {
    const matched = text.slice(match.startIndex, match.endIndex + 1);
    // Prices and house numbers read as letters to the matcher: 455 is not an insult, and neither is Fu.
    if (matched.length < 3 || !/\p{L}/u.test(matched)) {
        return false;
    }
    const {originalWord = ''} = englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata ?? {};
    const [start = ''] = /\p{L}*$/u.exec(text.slice(0, match.startIndex)) ?? [];
    const [ending = ''] = /^\p{L}*/u.exec(text.slice(match.endIndex + 1)) ?? [];
    return (
        (UNMISTAKABLE.has(originalWord) && matched.length > 3) || (RUDE_START.test(start) && RUDE_ENDING.test(ending))
    );
}

/** Whether public text should wait for a moderator. English only. */
export function isOffensive(text: string): boolean {
    const rest = text.replace(INNOCENT_PHRASES, ' ');
    return matcher.getAllMatches(rest).some(match => isRudeWord(rest, match));
}

const REAL_NAMES = /\b(dicky?|dicks|cumming|cocks|hooker|kike|semen|dykes?|negro)\b/gi;

/** A name is refused and not held, so any word that is also someone's real name passes. It can still be reported. */
export function isOffensiveName(name: string): boolean {
    return isOffensive(name.replace(REAL_NAMES, ' '));
}
