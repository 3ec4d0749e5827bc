import {boxCenter, metersBetween, type Locality, type Point} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {FITS, nameFitter, spokenWords, type Fit} from '../../platform/text/nameFit';
import {slipKeys, soundKey, startKeys} from '../../platform/text/spelling';
import {SPELLINGS} from '../../platform/text/words';

const MOST_CANDIDATES = 100;

// There are few areas. Neighbourhoods are narrowed by their keys: those that sound the same, and then the nearest.
const CANDIDATES = `
    select 'area' as kind, name, null as area_name, to_json(bbox) as bbox from areas
    union all (
        select 'neighbourhood', name, (select name from areas where id = area_id), to_json(bbox) from neighbourhoods
        where keys && :keys
        order by :sound = any (keys) desc, abs(bbox[1] - :lng) + abs(bbox[2] - :lat) limit ${MOST_CANDIDATES})`;

export interface FittingLocality {
    locality: Locality;
    fit: Fit;
}

/** The areas and neighbourhoods that a text may name, best match first. Ties go to the one nearest the point. */
export async function findLocalities(context: Context, text: string, near: Point): Promise<FittingLocality[]> {
    const [first = '', ...others] = spokenWords(text);
    const names = (SPELLINGS.get(first) ?? [first]).map(spelling => spelling + others.join(''));
    const keys = [...names, first].flatMap(name => [soundKey(name), ...startKeys(name), ...slipKeys(name)]);
    const rows = await runOnReplica<Locality>(context, CANDIDATES, {keys, sound: keys[0], ...near});
    const fitOf = nameFitter(text);
    const fitting = rows.flatMap(row => {
        const fit = fitOf(row.name);
        return fit ? {fit, locality: {...row, areaName: row.areaName ?? undefined}} : [];
    });
    return sortBy(fitting, [
        ({fit}) => FITS.indexOf(fit),
        ({locality}) => metersBetween(near, boxCenter(locality.bbox)),
    ]);
}
