import {unzipSync} from 'fflate';
import type {PickedFile} from '../../definitions/FilePicker';
import {Unreadable} from '../../entities/takeout';

// Takeout/PRODUCT/FILE, whatever the account's language calls them. Labelled places lie a folder deeper.
const MAY_HOLD_PLACES = /^(?:[^/\\]+[/\\]){0,2}(?!\._)([^/\\]+\.(?:csv|json))$/i;
const ZIP_MARK = [0x50, 0x4b, 3, 4];

export const isZip = ({bytes}: PickedFile) => ZIP_MARK.every((byte, at) => bytes[at] === byte);

/** Unpacks only the files that may hold places. `admit` is called with each file's size first. */
export function unpack({name, bytes}: PickedFile, admit: (size: number) => void): PickedFile[] {
    try {
        const files = unzipSync(bytes, {
            filter({name: path, size, originalSize}) {
                const isWanted = MAY_HOLD_PLACES.test(path);
                admit(isWanted ? Math.max(size, originalSize) : 0);
                return isWanted;
            },
        });
        return Object.entries(files).map(([path, content]) => ({
            name: MAY_HOLD_PLACES.exec(path)![1]!,
            bytes: content,
        }));
    } catch (error) {
        throw error instanceof Unreadable
            ? error
            : new Unreadable(`“${name}” is damaged or cut short. Download it again.`);
    }
}
