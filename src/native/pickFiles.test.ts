import {disk, File} from '../../test/app/fileSystem';
import {runOn} from '../../test/app/runOn';
import {readFiles} from '../factories/takeout/readFiles';
import {pickFiles} from './pickFiles';

jest.mock('expo-file-system', () => require('../../test/app/fileSystem'));

const bytes = Uint8Array.of(1, 2, 3);
const PICKED = {status: 'picked', files: [{name: 'Brunch.csv', bytes}]};

function willPick(folder: string, name: string) {
    const file = Object.assign(new File({uri: folder}, name), {displayName: 'Brunch.csv'});
    disk.set(file.uri, bytes);
    File.pickFileAsync.mockResolvedValueOnce({canceled: false, result: [file]});
}

beforeEach(() => disk.clear());

test('closing the picker is no error', async () => {
    expect(await pickFiles(3)).toEqual({status: 'cancelled'});
});

test.each([
    [3, PICKED],
    [2, {status: 'tooLarge'}],
])('on iOS the picker’s copy is deleted, with a limit of %i bytes', async (maxBytes, outcome) => {
    willPick('file:///tmp/Inbox', 'Brunch.csv');
    expect(await pickFiles(maxBytes)).toEqual(outcome);
    expect(disk.size).toBe(0);
});

test('on Android a file has the name that the person knows, and only the original is left', async () => {
    runOn('android');
    willPick('content://downloads/document', 'msf:31');
    expect(await pickFiles(3)).toEqual(PICKED);
    expect([...disk.keys()]).toEqual(['content://downloads/document/msf:31']);
});

test.each([
    ['Windows-1252', Buffer.from('Title;Note\r\nAl Di Là;Früh, at Jo\x92s table\r\n', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffTitle\tNote\r\nAl Di Là\tFrüh, at Jo’s table\r\n', 'utf16le')],
])('the phone reads a list that was saved as %s', (_encoding, saved) => {
    expect(readFiles([{name: 'Brunch.csv', bytes: Uint8Array.from(saved)}]).entries).toEqual([
        {list: 'Brunch', name: 'Al Di Là', note: 'Früh, at Jo’s table'},
    ]);
});
