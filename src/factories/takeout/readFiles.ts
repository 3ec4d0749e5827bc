import {SAVED_LIST_NAME} from '@sevenish/contract';
import {ensureString} from 'ensure-string';
import type {PickedFile} from '../../definitions/FilePicker';
import {MEGABYTE, TAKEOUT_LIMITS, tooLarge, Unreadable, type Takeout} from '../../entities/takeout';
import {collect, type RawList} from './collect';
import {csvEntries} from './csvEntries';
import {jsonEntries} from './jsonEntries';
import {isZip, unpack} from './unpack';

const OTHER_FORMATS = [
    {ending: /\.(xlsx?|ods|numbers)$/i, advice: 'is a workbook. Save it as CSV first.'},
    {ending: /\.tgz$/i, advice: 'is a .tgz file. In Takeout, choose the file type .zip.'},
];

/** A second download is "Brunch (1).csv". */
function listNameOf(fileName: string): string {
    const name = fileName.replace(/( ?\(\d\))?\.\w+$/, '');
    return /^(saved|starred)[ -]places$/i.test(name) ? SAVED_LIST_NAME : name;
}

function readList({name, bytes}: PickedFile): RawList {
    const text = ensureString(bytes);
    if (!text.trim()) {
        throw new Unreadable(`“${name}” is empty. Download it again.`);
    }
    const isJson = /^\s*\{\s*"/.test(text) || /json$/i.test(name);
    const entries = (isJson ? jsonEntries : csvEntries)(name, text);
    if (!entries) {
        throw new Unreadable(
            `“${name}” isn’t a list from Google Takeout or Sevenish. You can paste its names instead.`,
        );
    }
    return {list: isJson ? SAVED_LIST_NAME : listNameOf(name), entries};
}

/** Reads Takeout's zips, CSV and JSON files, and Sevenish's own CSV. It gives all of them, or throws `Unreadable`. */
export function readFiles(files: PickedFile[]): Takeout {
    const lists: RawList[] = [];
    const otherFiles: string[] = [];
    let room = TAKEOUT_LIMITS.textMegabytes * MEGABYTE;

    function admit(size: number) {
        room -= size;
        if (room < 0) {
            throw tooLarge('The CSV and JSON files come to', TAKEOUT_LIMITS.textMegabytes);
        }
    }

    for (const file of files) {
        const otherFormat = OTHER_FORMATS.find(({ending}) => ending.test(file.name));
        if (otherFormat) {
            throw new Unreadable(`“${file.name}” ${otherFormat.advice}`);
        }
        if (!isZip(file)) {
            admit(file.bytes.length);
            lists.push(readList(file));
            continue;
        }
        for (const packed of unpack(file, admit)) {
            try {
                lists.push(readList(packed));
            } catch {
                otherFiles.push(packed.name);
            }
        }
    }
    return collect(lists, otherFiles);
}
