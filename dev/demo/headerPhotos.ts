import {addHeaderPhoto} from '../../server/src/features/photos/headerPhotos';
import type {Demo} from './Demo';
import {drawPicture} from './pictures';

export async function seedHeaderPhotos({context, places}: Demo): Promise<void> {
    for (const {id, owner, kitchen, cloth, photoCount} of places) {
        // The newest shows first.
        for (const dish of kitchen.dishes.slice(0, photoCount).reverse()) {
            await addHeaderPhoto(context, owner!, id, await drawPicture(dish, cloth, kitchen.drink));
        }
    }
}
