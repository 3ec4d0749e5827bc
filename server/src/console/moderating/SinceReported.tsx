import type {ReactElement, ReactNode} from 'react';
import {copyKey} from '../../features/photos';
import type {ReportGroup} from '../../features/reports';
import {PLACES} from './PlaceScreen';

function isReworded({present, reports}: ReportGroup): boolean {
    return present?.text !== undefined && reports.some(({copyText}) => copyText !== present.text);
}

/** A hidden rating or post that was reworded is restored from the place's list, which has its latest wording. */
export function isRestoredElsewhere(group: ReportGroup): boolean {
    return isReworded(group) && ['rating', 'post'].includes(group.targetType);
}

/** The photo that a reported account shows, if it is one that a reporter saw. */
export function reportedPhotoId({present, reports}: ReportGroup): string | undefined {
    const photoId = present?.photoId;
    return photoId && reports.some(({copyPhotoKey}) => copyPhotoKey === copyKey(photoId)) ? photoId : undefined;
}

/** If a hidden rating is deleted, its author's next rating of the place is held for review. */
export function holdsNextRating({present, targetType, targetHidden}: ReportGroup): boolean {
    return !present && targetHidden && targetType === 'rating';
}

function noteOn(group: ReportGroup): ReactNode {
    const {present, kind, state, targetType, targetHidden, reports} = group;
    if (!present) {
        return holdsNextRating(group) && 'If its author rates this place again, that is held for review.';
    }
    if (present.state === 'waiting' && !(kind === 'held' && state === 'open')) {
        return targetType === 'photo' ? (
            <>
                Its review was undone, so it also waits under <a href="/console/photos">Photos</a>.
            </>
        ) : (
            <>
                Its latest wording waits under <a href="/console/held">Held text</a>.
            </>
        );
    }
    if (targetHidden && present.state === 'hidden' && isRestoredElsewhere(group)) {
        const list = `${PLACES.href}/${reports[0]!.restaurantId}/${targetType}s?hidden=yes`;
        return (
            <>
                <a href={list}>Open the place’s hidden {targetType}s</a> to restore that wording.
            </>
        );
    }
    const hadPhoto = targetType === 'user' && reports.some(({copyPhotoKey}) => copyPhotoKey);
    const isUndecided = state === 'open' && present.state === 'shown';
    return hadPhoto && isUndecided && !reportedPhotoId(group) && 'The account no longer shows the reported photo.';
}

/** What has become of a card's target. */
export function SinceReported({group}: {group: ReportGroup}): ReactElement {
    const note = noteOn(group);
    return (
        <>
            {isReworded(group) && (
                <div className="copy">
                    <p>It now reads</p>
                    <blockquote>{group.present?.text}</blockquote>
                </div>
            )}
            {note && <p className="aside">{note}</p>}
        </>
    );
}
