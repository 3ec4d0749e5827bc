import {omit} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {runHooks} from '../../../platform/hooks';
import {isEditor} from '../sources';
import {rewritePlaces, type PlaceChanges, type Stored} from './editQueries';
import {sourceOf} from './fieldSources';

export const UNCLAIMED = {
    ownerUserId: null,
    tier: 'none',
    socials: [],
    menuUrl: null,
    cameraStreamUrl: null,
} satisfies PlaceChanges;

const CONTACT_FIELDS = ['contactPhone', 'website'] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

/** Whether a person gave it, and not an import. */
export function isTyped(place: Stored, field: ContactField): boolean {
    return isEditor(sourceOf(place, field) ?? 'staff');
}

/** The next owner must not inherit this one's phone number and links. Those from open data stay, or may come back. */
function released(place: Stored): Stored {
    const typed = CONTACT_FIELDS.filter(field => isTyped(place, field));
    const erased = Object.fromEntries(typed.map(field => [field, null]));
    return {
        ...place,
        ...UNCLAIMED,
        ...erased,
        fieldSources: omit(place.fieldSources, [...typed, ...Object.keys(UNCLAIMED)]),
    };
}

/** Leaves the places free to be claimed. */
export async function releasePlaces(context: Context, trx: Knex.Transaction, ids: string[]): Promise<void> {
    await rewritePlaces(context, trx, ids, 'staff', released);
    for (const id of ids) {
        await runHooks(context, 'ownerRemoved', context, trx, id);
    }
}
