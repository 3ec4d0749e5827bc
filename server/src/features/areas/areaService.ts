import type {Area} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import type {Precondition} from '../../platform/database/types';
import {runHooks} from '../../platform/hooks';
import {moderate, type ConsoleActor, type Logged} from '../moderation';
import {createArea, lockArea, updateArea, type AreaDetails} from './editQueries';
import {checkSignsNear} from './positionRules';

type Saved = Logged<{area: Area}>;

const saved = (action: string, area: Area): Saved => ({area, log: {action, detail: area.name}});

export function addArea(context: Context, actor: ConsoleActor, details: AreaDetails): Promise<Saved> {
    return moderate(context, actor, async trx => saved('Added an area', await createArea(trx, details)));
}

export function editArea(
    context: Context,
    actor: ConsoleActor,
    {id, ...details}: AreaDetails & {id: string},
    check?: Precondition<Area>,
): Promise<Saved> {
    return moderate(context, actor, async trx => {
        const [lng, lat] = details.bbox;
        const area = await updateArea(context, trx, id, details, before => {
            check?.(before);
            checkSignsNear(before, 'southWest', {lat, lng});
        });
        return saved('Edited an area', area);
    });
}

export function removeArea(context: Context, actor: ConsoleActor, id: string): Promise<Saved> {
    return moderate(context, actor, async trx => {
        const area = await lockArea(trx, id);
        await runHooks(context, 'areaChanged', trx, area, null);
        await trx('areas').where({id}).delete();
        return saved('Deleted an area', area);
    });
}
