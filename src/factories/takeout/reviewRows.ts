import type {PlaceCard, PlaceMatch} from '@sevenish/contract';
import type {Finding} from '../../entities/takeout';

const FIRST_CHOICES = 3;

/** `index` is the finding's position among all the findings. */
export type ReviewRow = {key: string; index: number; finding: Finding} & (
    {kind: 'name' | 'question'} | {kind: 'place'; place: PlaceCard} | {kind: 'more'; count: number}
);

function rowsOf(finding: Finding, index: number, isExpanded: boolean): ReviewRow[] {
    const {match, places} = finding;
    const row = (part: string) => ({key: `${index} ${part}`, index, finding});
    if (match === 'none') {
        return [{...row('name'), kind: 'name'}];
    }
    const shown = isExpanded || places.length <= FIRST_CHOICES + 1 ? places : places.slice(0, FIRST_CHOICES);
    const count = places.length - shown.length;
    return [
        ...(match === 'choose' ? [{...row('question'), kind: 'question' as const}] : []),
        ...shown.map(place => ({...row(place.id), kind: 'place' as const, place})),
        ...(count > 0 ? [{...row('more'), kind: 'more' as const, count}] : []),
    ];
}

/** The rows of one part of the review. `expanded` are the findings that show all their places. */
export function reviewRows(findings: Finding[], part: PlaceMatch['match'], expanded: number[]): ReviewRow[] {
    return findings.flatMap((finding, index) =>
        finding.match === part ? rowsOf(finding, index, expanded.includes(index)) : [],
    );
}
