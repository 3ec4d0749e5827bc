import ShareSheet from 'react-native-share';
import {disk, File} from '../../test/app/fileSystem';
import {runOn} from '../../test/app/runOn';
import {ANDROID_READING_TIME_MS, share} from './share';

jest.mock('expo-file-system', () => require('../../test/app/fileSystem'));
jest.mock('react-native-share', () => ({
    open: jest.fn(async ({failOnCancel = true}) => {
        if (failOnCancel) {
            throw new Error('User did not share');
        }
    }),
}));

const headers = {Authorization: 'Bearer token'};
const EXPORT = {url: 'https://sevenish.example/me/export', headers, name: 'data.zip', type: 'application/zip'};
const COPY = 'file:///cache/shared/data.zip';

beforeEach(() => jest.clearAllMocks());

test('closing the sheet is no error', async () => {
    await expect(share.link({message: 'Join me', url: 'https://sevenish.example/invite/A'})).resolves.toBeUndefined();
});

test('on iOS a download is offered, then deleted', async () => {
    await share.download(EXPORT);
    expect(File.downloadFileAsync.mock.lastCall[2]).toMatchObject({headers});
    expect(ShareSheet.open.mock.lastCall[0]).toMatchObject({url: COPY, type: 'application/zip'});
    expect(disk.has(COPY)).toBe(false);
});

test.each([
    ['Unable to download a file: response has status 429', 429],
    ['Unable to download a file: response has status: 503', 503],
    ['Failed to connect to sevenish.example/192.0.2.1:443', undefined],
])('“%s” offers nothing, and gives the status %s', async (message, status) => {
    File.downloadFileAsync.mockRejectedValueOnce(new Error(message));
    await expect(share.download(EXPORT)).rejects.toMatchObject({name: 'DownloadFailed', status});
    expect(ShareSheet.open).not.toHaveBeenCalled();
});

test('on Android the copy stays until the chosen app has had time to read it', async () => {
    runOn('android');
    await share.download(EXPORT);
    jest.advanceTimersByTime(ANDROID_READING_TIME_MS - 1);
    await share.download(EXPORT);
    jest.advanceTimersByTime(ANDROID_READING_TIME_MS - 1);
    expect(disk.has(COPY)).toBe(true);
    jest.advanceTimersByTime(1);
    expect(disk.has(COPY)).toBe(false);
});

test('a copy that is still waiting can be deleted at once', async () => {
    runOn('android');
    await share.download(EXPORT);
    share.deleteCopies();
    expect(disk.has(COPY)).toBe(false);
});
