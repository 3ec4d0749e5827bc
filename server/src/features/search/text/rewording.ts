import {
    boxCenter,
    boxContains,
    readSearchText,
    withoutUnit,
    withPhraseFinished,
    type Area,
    type Box,
} from '@sevenish/contract';
import {nameFitter} from '../../../platform/text/nameFit';
import {wordsOf} from '../../../platform/text/words';
import {termsOf} from './terms';
import {tagsNamedBy} from './knownWords';

/** "Ramen in greenpoint" asks for the ramen in the box, when Greenpoint is nowhere that search knows. */
function withoutUnknownLocality(text: string): string {
    const rest = readSearchText(text).where?.rest ?? text;
    const isSortOfPlace = termsOf(rest, readSearchText(rest).words, false).every(term => term.tags.length > 0);
    return isSortOfPlace ? rest : text;
}

/** "Tartine san francisco", in San Francisco. */
function withoutOwnArea(text: string, box: Box, areas: Area[]): string {
    const own = areas.filter(({bbox}) => boxContains(bbox, boxCenter(box)) || boxContains(box, boxCenter(bbox)));
    const words = text.split(' ');
    const start = words.findIndex((_, at) => {
        const fitOf = nameFitter(words.slice(at).join(' '));
        return own.some(area => fitOf(area.name) === 'same');
    });
    return start < 0 ? text : words.slice(0, start).join(' ');
}

/** "Deli" is whole, and not on its way to "delivery". */
function finished(text: string): string {
    const words = wordsOf(text);
    return tagsNamedBy(words.at(-1) ?? '', words, false).length > 0 ? text : withPhraseFinished(text);
}

/** What a text may mean when its end matches no place. */
export function reworded(text: string, box: Box, areas: Area[]): string | undefined {
    return [withoutUnknownLocality(text), withoutUnit(withoutOwnArea(text, box, areas)), finished(text)].find(
        other => other.trim() && other !== text,
    );
}
