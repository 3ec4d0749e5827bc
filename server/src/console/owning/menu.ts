import {
    mdiBookOpenOutline,
    mdiCalendarStar,
    mdiClockOutline,
    mdiImageMultipleOutline,
    mdiMessageOutline,
    mdiPencilOutline,
    mdiPhoneOutline,
    mdiPlaylistEdit,
    mdiPoll,
    mdiStarOutline,
    mdiStorefrontOutline,
} from '@mdi/js';
import {tierAllows, type Perk} from '@sevenish/contract';
import {countUnreadGuestThreads} from '../../features/chat';
import {countOwnEdits} from '../../features/edits';
import type {PlaceRow} from '../../features/places';
import {MAX_COUNT} from '../../features/stats';
import type {Context} from '../../platform/context';
import {ownerPath} from '../../platform/http/addresses';
import type {Menu, MenuLink} from '../parts/frame';
import type {OwnerRequestContext} from '../requestContext';

interface Section {
    path: string;
    label: string;
    about: string;
    icon: string;
    perk?: Perk;
}

export const SECTIONS: Section[] = [
    {path: 'details', label: 'Details', about: 'Name, address, cuisines, diets and access', icon: mdiPencilOutline},
    {path: 'hours', label: 'Hours', about: 'The week, holidays, happy hour and closures', icon: mdiClockOutline},
    {path: 'edits', label: 'Suggested edits', about: 'Corrections from diners', icon: mdiPlaylistEdit},
    {
        path: 'photos',
        label: 'Header photos',
        about: 'The first thing on your page',
        icon: mdiImageMultipleOutline,
        perk: 'headerPhotos',
    },
    {path: 'ratings', label: 'Ratings', about: 'What diners say, and your replies', icon: mdiStarOutline},
    {
        path: 'contact',
        label: 'Phone and social',
        about: 'How diners reach and follow you',
        icon: mdiPhoneOutline,
        perk: 'contactDetails',
    },
    {
        path: 'links',
        label: 'Menu and camera',
        about: 'Your menu, and a live look inside',
        icon: mdiBookOpenOutline,
        perk: 'menu',
    },
    {
        path: 'posts',
        label: 'Posts',
        about: 'Specials, events and news',
        icon: mdiCalendarStar,
        perk: 'posts',
    },
    {path: 'survey', label: 'Survey', about: 'A few questions for your guests', icon: mdiPoll, perk: 'survey'},
    {path: 'inbox', label: 'Guest inbox', about: 'Messages from diners', icon: mdiMessageOutline, perk: 'messages'},
];

export async function countUnread(context: Context, {id, tier, ownerUserId}: PlaceRow): Promise<number> {
    return ownerUserId && tierAllows(tier, 'messages') ? countUnreadGuestThreads(context, {id: ownerUserId}, id) : 0;
}

export async function sectionLinks({context, owner, place}: OwnerRequestContext): Promise<(Section & MenuLink)[]> {
    const [inbox, edits] = await Promise.all([
        countUnread(context, place),
        countOwnEdits(context, owner, place.id, MAX_COUNT + 1),
    ]);
    const counts: Record<string, number> = {inbox, edits};
    return SECTIONS.map(section => ({
        ...section,
        href: ownerPath(place, section.path),
        locked: section.perk && !tierAllows(place.tier, section.perk),
        count: counts[section.path],
    }));
}

export async function ownerMenu(requestContext: OwnerRequestContext): Promise<Menu> {
    const overview = {href: ownerPath(requestContext.place), label: 'Overview', icon: mdiStorefrontOutline};
    return [{title: requestContext.place.name, links: [overview, ...(await sectionLinks(requestContext))]}];
}

export function backToPlace(place: PlaceRow): {href: string; label: string} {
    return {href: ownerPath(place), label: place.name};
}
