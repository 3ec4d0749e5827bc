import {PHOTO_REJECTIONS, type Photo, type PhotoRejection} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {OptionList} from '../parts/fields';
import {Form, useField} from '../parts/Form';

export const REJECTION_LABELS: Record<Exclude<PhotoRejection, 'reported'>, string> = {
    unrelated: 'Unrelated',
    quality: 'Poor quality',
    privacy: 'Private',
    offensive: 'Offensive',
    advert: 'Ad or copied',
};

export const photoTitle = (photo: Photo): string => photo.place?.name ?? 'Profile photo';

/** Not the thumbnail, which is cropped and could hide what is wrong. */
export function WholePhoto({id, by}: {id: string; by?: string | null}): ReactElement {
    return <img src={`/console/photos/${id}/medium.jpg`} alt={`By ${by ?? 'the owner'}`} />;
}

function Tile({photo}: {photo: Photo}): ReactElement {
    return (
        <li tabIndex={-1} data-full={`/console/photos/${photo.id}/full.jpg`}>
            <WholePhoto id={photo.id} by={photo.uploader?.displayName} />
            <strong>{photoTitle(photo)}</strong>
            <small>{photo.uploader?.displayName}</small>
            <input type="hidden" name="shown" value={photo.id} />
            <select
                name={photo.id}
                aria-label={`Decision on ${photoTitle(photo)}`}
                defaultValue={useField(photo.id).value}>
                <OptionList options={REJECTION_LABELS} blank="Approve" />
            </select>
        </li>
    );
}

/** console.js adds the keyboard shortcuts. */
export function PhotoGrid({photos}: {photos: Photo[]}): ReactElement {
    return (
        <Form className="photo-queue">
            <div className="toolbar">
                <p className="keys wide-only">
                    <strong>Reject as</strong>
                    {Object.entries(REJECTION_LABELS).map(([reason, label], index) => (
                        <span key={reason} title={PHOTO_REJECTIONS[reason as PhotoRejection]}>
                            <kbd>{index + 1}</kbd> {label}
                        </span>
                    ))}
                </p>
                <button>
                    Approve the rest and go on <kbd aria-hidden>A</kbd>
                </button>
            </div>
            <ul className="photos">
                {photos.map(photo => (
                    <Tile key={photo.id} photo={photo} />
                ))}
            </ul>
            <dialog aria-label="Enlarged photo" />
        </Form>
    );
}
