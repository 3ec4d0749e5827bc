import type {PhotoFiles, PhotoSource, PhotoTools, PickResult} from '../../../src/definitions/PhotoTools';
import {device} from '../device';
import {chooseFiles} from '../files';
import {phoneId} from '../tabStorage';
import {withExifOf} from './exif';

const JPEG = {type: 'image/jpeg'};

async function pick(source: PhotoSource): Promise<PickResult> {
    if (source === 'camera' && !device.getState().cameraAllowed) {
        return {status: 'denied'};
    }
    const [file] = await chooseFiles({accept: 'image/*'});
    return file ? {status: 'picked', uri: URL.createObjectURL(file)} : {status: 'cancelled'};
}

async function compress(uri: string, maxSide: number): Promise<Uint8Array> {
    const original = await (await fetch(uri)).blob();
    const upright = await createImageBitmap(original);
    const scale = Math.min(1, maxSide / Math.max(upright.width, upright.height));
    const canvas = new OffscreenCanvas(Math.round(upright.width * scale), Math.round(upright.height * scale));
    canvas.getContext('2d')?.drawImage(upright, 0, 0, canvas.width, canvas.height);
    const jpeg = await withExifOf(original, await canvas.convertToBlob({...JPEG, quality: 0.85}));
    return new Uint8Array(await jpeg.arrayBuffer());
}

const folder = () => caches.open(phoneId());

async function read(name: string): Promise<Blob> {
    const file = await (await folder()).match(name);
    if (!file) {
        throw new Error(`There is no file named ${name}.`);
    }
    return file.blob();
}

const files: PhotoFiles = {
    write: async (name, bytes) => (await folder()).put(name, new Response(new Blob([new Uint8Array(bytes)], JPEG))),
    uri: async name => URL.createObjectURL(await read(name)),
    attach: async (form, field, name) => form.append(field, await read(name), name),
    async remove(name) {
        await (await folder()).delete(name);
    },
};

export const photos: PhotoTools = {pick, compress, files};
