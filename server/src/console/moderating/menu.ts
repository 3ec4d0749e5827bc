import {
    mdiAccountOutline,
    mdiBullhornOutline,
    mdiCommentAlertOutline,
    mdiFlagOutline,
    mdiHistory,
    mdiImageMultipleOutline,
    mdiKeyOutline,
    mdiMapMarkerPlusOutline,
    mdiMapOutline,
    mdiSilverwareForkKnife,
    mdiViewDashboardOutline,
} from '@mdi/js';
import type {Knex} from 'knex';
import type {Menu, MenuLink} from '../parts/frame';
import {MAX_COUNT} from '../parts/labels';
import {HOME_PATH} from '../paths';
import type {RequestContext} from '../requestContext';

export const FLAGGED_PLACE = `status = 'live' and possible_duplicate_of is not null`;

const WAITING = {
    photos: `photos where state = 'pending'`,
    additions: `restaurants where status = 'pending'`,
    duplicates: `restaurants where ${FLAGGED_PLACE}`,
    claims: `claims where state = 'pending'`,
    reports: `report_groups where state = 'open' and kind = 'reported'`,
    held: `report_groups where state = 'open' and kind = 'held'`,
};

// The order makes each count walk its queue's index, however many decided rows lie before the waiting ones.
const COUNTS = Object.entries(WAITING).map(
    ([queue, rows]) =>
        `(select count(*) from (select from ${rows} order by created_at limit ${MAX_COUNT + 1}) as waiting) as ${queue}`,
);

export async function countWaiting(db: Knex): Promise<Record<keyof typeof WAITING, number>> {
    const {rows} = await db.raw(`select ${COUNTS.join(', ')}`);
    return rows[0];
}

export async function queueLinks(db: Knex): Promise<(MenuLink & {count: number})[]> {
    const {photos, additions, duplicates, claims, reports, held} = await countWaiting(db);
    return [
        {href: '/console/photos', label: 'Photos', icon: mdiImageMultipleOutline, count: photos},
        {
            href: '/console/additions',
            label: 'Added places',
            icon: mdiMapMarkerPlusOutline,
            count: additions + duplicates,
        },
        {href: '/console/claims', label: 'Claims', icon: mdiKeyOutline, count: claims},
        {href: '/console/reports', label: 'Reports', icon: mdiFlagOutline, count: reports},
        {href: '/console/held', label: 'Held text', icon: mdiCommentAlertOutline, count: held},
    ];
}

export async function moderatorMenu({context}: RequestContext): Promise<Menu> {
    return [
        {links: [{href: HOME_PATH, label: 'Overview', icon: mdiViewDashboardOutline}]},
        {title: 'Review', links: await queueLinks(context.db)},
        {
            title: 'Manage',
            links: [
                {href: '/console/places', label: 'Places', icon: mdiSilverwareForkKnife},
                {href: '/console/accounts', label: 'Accounts', icon: mdiAccountOutline},
                {href: '/console/areas', label: 'Areas', icon: mdiMapOutline},
                {href: '/console/sponsored', label: 'Sponsored cards', icon: mdiBullhornOutline},
                {href: '/console/log', label: 'Log', icon: mdiHistory},
            ],
        },
    ];
}
