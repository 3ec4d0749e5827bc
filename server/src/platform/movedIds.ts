import {isPlainObject, mapValues, uniq} from 'es-toolkit';
import {perServer, type Context} from './context';

/** For each id that now stands for another, that other. Links, phones' queues and open screens still hold the old one. */
export const movedIds = perServer(() => new Map<unknown, string>());

const ID_FIELD = /(^i|I)ds?$/;

/** A request's input or a frame, as if its sender had known of every move. */
export function withCurrentIds<Input>(context: Context, input: Input): Input {
    const moved = movedIds(context);
    if (moved.size === 0 || !isPlainObject(input)) {
        return input;
    }
    const current = (value: unknown): unknown =>
        Array.isArray(value) ? uniq(value.map(id => moved.get(id) ?? id)) : (moved.get(value) ?? value);
    return mapValues(input, (value, field) => (ID_FIELD.test(String(field)) ? current(value) : value)) as Input;
}
