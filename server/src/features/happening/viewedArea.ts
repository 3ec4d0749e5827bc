import type {Area} from '@sevenish/contract';
import type {Context} from '../../context';
import {requireArea} from '../areas/areas';
import {nameKey} from '../search/foldName';
import {runPrepared} from '../search/searchPool';

export type ViewedArea = Omit<Area, 'bbox'>;

const AREA = 'select id, name, time_zone from areas where folded_name = :key';

/** Prepared, since every request starts with it. For an unknown name, `requireArea` words the refusal. */
export async function viewedArea(context: Context, name: string): Promise<ViewedArea> {
    const [area] = await runPrepared<ViewedArea>(context, AREA, {key: nameKey(name)});
    return area ?? requireArea(context.db, {name});
}
