import {isPlainObject, mapValues, uniq} from 'es-toolkit';
import {perServer, type Context} from './context';

/** Maps an old id to the id that replaced it. Links, offline queues and open screens may still hold the old id. */
export const movedIds = perServer(() => new Map<unknown, string>());

const ID_FIELD = /(^i|I)ds?$/;

/** Replaces the old ids in a request's input or a frame with the current ones. */
export function withCurrentIds<Input>(context: Context, input: Input): Input {
    const moved = movedIds(context);
    if (moved.size === 0 || !isPlainObject(input)) {
        return input;
    }
    const current = (value: unknown): unknown =>
        Array.isArray(value) ? uniq(value.map(id => moved.get(id) ?? id)) : (moved.get(value) ?? value);
    return mapValues(input, (value, field) => (ID_FIELD.test(String(field)) ? current(value) : value)) as Input;
}
