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
    mdiPlaylistEdit,
    mdiSilverwareForkKnife,
    mdiViewDashboardOutline,
} from '@mdi/js';
import {countWaiting} from '../../features/stats';
import {CONSOLE_PATH} from '../../platform/http/addresses';
import type {Menu, MenuLink} from '../parts/frame';
import type {RequestContext} from '../requestContext';

export async function queueLinks({context, actor}: RequestContext): Promise<(MenuLink & {count: number})[]> {
    const {photos, additions, duplicates, edits, claims, reports, held} = await countWaiting(context, actor);
    return [
        {href: '/console/photos', label: 'Photos', icon: mdiImageMultipleOutline, count: photos},
        {
            href: '/console/additions',
            label: 'Added places',
            icon: mdiMapMarkerPlusOutline,
            count: additions + duplicates,
        },
        {href: '/console/edits', label: 'Suggested edits', icon: mdiPlaylistEdit, count: edits},
        {href: '/console/claims', label: 'Claims', icon: mdiKeyOutline, count: claims},
        {href: '/console/reports', label: 'Reports', icon: mdiFlagOutline, count: reports},
        {href: '/console/held', label: 'Held text', icon: mdiCommentAlertOutline, count: held},
    ];
}

export async function moderatorMenu(requestContext: RequestContext): Promise<Menu> {
    return [
        {links: [{href: CONSOLE_PATH, label: 'Overview', icon: mdiViewDashboardOutline}]},
        {title: 'Review', links: await queueLinks(requestContext)},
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
