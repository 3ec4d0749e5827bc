import type {Knex} from 'knex';

const GARBLING = String.raw`\u001b\[[0-9;]*[@-~]|[\u0001-\u0008\u000e-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]`;

// These stand inside sentences, which a direction control would reverse.
const NAMES = [
    ['users', 'display_name'],
    ['restaurants', 'name'],
    ['restaurants', 'address'],
    ['posts', 'title'],
    ['plans', 'title'],
    ['plan_voters', 'guest_name'],
];

export async function up(db: Knex): Promise<void> {
    for (const [table, column] of NAMES) {
        await db.raw(
            `update ${table}
            set ${column} = coalesce(nullif(trim(regexp_replace(${column}, :garbling, '', 'g')), ''), '-')
            where ${column} ~ :garbling`,
            {garbling: GARBLING},
        );
    }
}

export async function down(): Promise<void> {}
