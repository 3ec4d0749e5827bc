import {uuid} from 'expo-modules-core';

/** A random UUID. Hermes has no `crypto.randomUUID`. */
export function newId(): string {
    return uuid.v4();
}
