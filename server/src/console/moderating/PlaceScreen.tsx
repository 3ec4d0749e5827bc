import type {ReactElement, ReactNode} from 'react';
import type {PlaceRow} from '../../features/places';
import {Screen, Tabs} from '../parts/Screen';
import {PlaceLink} from './links';
import {StatusChip} from './PlaceSummary';

export const PLACES = {href: '/console/places', label: 'Places'};

const TABS = {
    '': 'Listing',
    '/hours': 'Hours',
    '/ratings': 'Ratings',
    '/photos': 'Photos',
    '/posts': 'Posts',
    '/merge': 'Merge',
};

export function PlaceScreen({place, children}: {place: PlaceRow; children: ReactNode}): ReactElement {
    const tabs = Object.entries(TABS).map(([path, label]) => ({href: `${PLACES.href}/${place.id}${path}`, label}));
    const lead = (
        <>
            <StatusChip status={place.status} />{' '}
            {place.mergedInto ? <PlaceLink id={place.mergedInto} name="Merged into another place" /> : place.address}
        </>
    );
    return (
        <Screen title={place.name} lead={lead} back={PLACES}>
            <Tabs tabs={tabs} />
            {children}
        </Screen>
    );
}
