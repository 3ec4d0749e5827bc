import {sumBy} from 'es-toolkit';
import type {PickFiles} from '../../src/definitions/FilePicker';

/** The browser's file dialog. Closing it gives no files. */
export async function chooseFiles(options: {accept?: string; multiple?: boolean}): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {type: 'file', hidden: true, ...options});
    document.body.append(input);
    await new Promise(resolve => {
        input.onchange = input.oncancel = resolve;
        input.click();
    });
    input.remove();
    return Array.from(input.files ?? []);
}

const read = async (file: File) => ({name: file.name, bytes: new Uint8Array(await file.arrayBuffer())});

export const pickFiles: PickFiles = async maxBytes => {
    const files = await chooseFiles({multiple: true});
    if (sumBy(files, file => file.size) > maxBytes) {
        return {status: 'tooLarge'};
    }
    return files.length > 0 ? {status: 'picked', files: await Promise.all(files.map(read))} : {status: 'cancelled'};
};
