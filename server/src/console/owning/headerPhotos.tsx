import {mdiImageMultipleOutline} from '@mdi/js';
import {PHOTO_LIMITS, photoPath} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {addHeaderPhoto, listHeaderPhotos, removeHeaderPhoto} from '../../features/photos';
import {ownerPath} from '../../platform/http/addresses';
import {uploadedBytes} from '../../platform/http/bodies';
import {TextField} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {Empty} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {unlessHidden} from './confirmations';
import {backToPlace} from './menu';

export async function gallery({context, owner, place}: OwnerRequestContext): Promise<ReactElement> {
    const photos = await listHeaderPhotos(context, owner, place.id);
    return (
        <Screen
            title="Header photos"
            lead={`Up to ${PHOTO_LIMITS.headerPhotos}, newest first. Wide ones fit best.`}
            back={backToPlace(place)}>
            <Form to={ownerPath(place, 'photos')} submit="Upload" className="panel" upload>
                <TextField name="photo" label="Add a photo" type="file" accept="image/jpeg,image/png,image/webp" />
            </Form>
            {photos.length === 0 && (
                <Empty icon={mdiImageMultipleOutline} title="No header photos yet">
                    Start with your best dish, or the room on a good night.
                </Empty>
            )}
            <ul className="photos headers">
                {photos.map(({id, state, rejectionReason}, index) => (
                    <li key={id}>
                        {state === 'approved' ? (
                            <img src={photoPath(id, 'medium')} alt={`Header ${index + 1}`} />
                        ) : (
                            <p className="notice">{rejectionReason}</p>
                        )}
                        <Action
                            to={ownerPath(place, 'photos', id, 'delete')}
                            label="Delete"
                            look="danger"
                            question="Delete this photo?"
                        />
                    </li>
                ))}
            </ul>
        </Screen>
    );
}

export async function add({context, owner, place, exchange}: OwnerRequestContext): Promise<Outcome> {
    await addHeaderPhoto(context, owner, place.id, uploadedBytes(exchange));
    return {confirmation: unlessHidden(place, 'The photo is on your page.')};
}

export async function remove({context, owner, place, id}: OwnerRequestContext): Promise<Outcome> {
    await removeHeaderPhoto(context, owner, place.id, id);
    return {next: ownerPath(place, 'photos'), confirmation: 'The photo is deleted.'};
}
