import {PAGE_SIZE, type Area} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {deburr, words} from 'es-toolkit';
import {useApiQuery} from '../api/useApiQuery';

const LEAST_LETTERS = 2;
const MOST_OFFERED = 3;
const FRESH_MS = 10 * 60_000;

const wordStarts = (text: string) => ` ${words(deburr(text).toLowerCase()).join(' ')}`;

/** The areas that someone may be typing. While one page holds them all, typing costs no request for them. */
export function useAreasNamed(name: string): Area[] {
    const typed = wordStarts(name);
    const wanted = typed.trim().length >= LEAST_LETTERS;
    const {data: all} = useApiQuery('listAreas', wanted ? {limit: PAGE_SIZE.most} : skipToken, {staleTime: FRESH_MS});
    const {data: named} = useApiQuery('listAreas', all?.nextCursor ? {q: name} : skipToken, {meta: {persist: false}});
    const areas = (named ?? all)?.items ?? [];
    return areas.filter(area => wordStarts(area.name).includes(typed)).slice(0, MOST_OFFERED);
}
