import {limitAsync} from 'es-toolkit';
import {addHeaderPhoto} from '../../server/src/features/photos/headerPhotoService';
import type {Demo} from './Demo';
import {drawPicture} from './pictures';
import type {DemoPlace} from './places';

const PLACES_AT_ONCE = 6;

export async function seedHeaderPhotos({context, places}: Demo): Promise<void> {
    async function photograph({id, owner, kitchen, cloth, photoCount}: DemoPlace) {
        // The newest shows first.
        for (const dish of kitchen.dishes.slice(0, photoCount).reverse()) {
            await addHeaderPhoto(context, owner!, id, await drawPicture(dish, cloth, kitchen.drink));
        }
    }
    await Promise.all(places.map(limitAsync(photograph, PLACES_AT_ONCE)));
}
