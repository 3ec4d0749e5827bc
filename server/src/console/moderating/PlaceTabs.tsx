import type {ReactElement} from 'react';
import {Tabs} from '../parts/Screen';

export const PLACES = {href: '/console/places', label: 'Places'};

const TABS = {'': 'Listing', '/ratings': 'Ratings', '/photos': 'Photos', '/posts': 'Posts'};

export function PlaceTabs({id}: {id: string}): ReactElement {
    return <Tabs tabs={Object.entries(TABS).map(([path, label]) => ({href: `${PLACES.href}/${id}${path}`, label}))} />;
}
