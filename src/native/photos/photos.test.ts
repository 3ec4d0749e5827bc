import {randomBytes} from 'node:crypto';
import {Image} from 'react-native-compressor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {disk} from '../../../test/app/fileSystem';
import {compress} from './compress';
import {files} from './files';
import {pick} from './pick';

jest.mock('expo-file-system', () => require('../../../test/app/fileSystem'));
jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));

test('picks a JPEG within the size limit from the library', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/a.jpg'}]});
    expect(await pick('library', 2048)).toEqual({status: 'picked', uri: 'file:///tmp/a.jpg'});
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
        maxWidth: 2048,
        maxHeight: 2048,
        assetRepresentationMode: 'compatible',
    });
});

test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{errorCode: 'others'}, 'unavailable'],
    [{assets: []}, 'unavailable'],
])('the camera’s answer %j means %s', async (answer, status) => {
    launchCamera.mockResolvedValue(answer);
    expect(await pick('camera', 2048)).toEqual({status});
});

test.each(['', '\n'])('reads compressed bytes whose base64 lines end in %j', async lineEnd => {
    const bytes = randomBytes(200);
    Image.compress.mockResolvedValue(bytes.toString('base64').replace(/.{1,76}/g, `$&${lineEnd}`));
    expect([...(await compress('file:///tmp/a.jpg', 2048))]).toEqual([...bytes]);
});

test('a picture that cannot be decoded is a failure', async () => {
    Image.compress.mockRejectedValue(new Error('width and height must be > 0'));
    await expect(compress('file:///tmp/a.txt', 2048)).rejects.toThrow('width and height');
});

test('a queued photo is kept with the documents, sent by its address, and can be removed twice', async () => {
    const [uri, bytes, form] = ['file:///documents/queued-photos/b.jpg', Uint8Array.of(1), {append: jest.fn()}];
    await files.write('a.jpg', bytes);
    await files.write('b.jpg', bytes);
    expect(disk.get(await files.uri('b.jpg'))).toBe(bytes);
    await files.attach(form, 'photo', 'b.jpg');
    expect(form.append).toHaveBeenCalledWith('photo', {uri, name: 'b.jpg', type: 'image/jpeg'});

    await files.remove('b.jpg');
    await files.remove('b.jpg');
    await expect(files.attach(form, 'photo', 'b.jpg')).rejects.toThrow('no longer on the phone');
});
