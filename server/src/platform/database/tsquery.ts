import {uniq} from 'es-toolkit';

// The text of a `tsquery`. Letters, digits and underscores stand for themselves, and an empty part is left out.

function joined(parts: string[], operator: string): string {
    const given = uniq(parts).filter(Boolean);
    return given.length > 1 ? `(${given.join(operator)})` : (given[0] ?? '');
}

export const allOf = (parts: string[]) => joined(parts, '&');
export const anyOf = (parts: string[]) => joined(parts, '|');
export const quoted = (key: string) => `'${key.replace(/['\\]/g, '$&$&')}'`;
