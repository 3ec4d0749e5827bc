import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as keychain from 'react-native-keychain';
import {secrets} from './secrets';

jest.mock('react-native-keychain', () => require('../../test/app/keychain').createKeychain());

test('keeps a secret on this device only, until it is cleared', async () => {
    await secrets.write('tokens');
    expect(await secrets.read()).toBe('tokens');
    expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    await secrets.clear();
    expect(await secrets.read()).toBeNull();
});

test('wipes an entry that outlived the removal of the app', async () => {
    await secrets.write('tokens');
    await createAsyncStorage('installation').clear();
    expect(await secrets.read()).toBeNull();
    expect(await keychain.getGenericPassword()).toBe(false);
});

test('an entry that can no longer be decrypted reads as none', async () => {
    await secrets.write('tokens');
    keychain.getGenericPassword.mockRejectedValueOnce(new Error('Could not decrypt data'));
    expect(await secrets.read()).toBeNull();
});

test('a write that the keychain declines is a failure', async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);
    await expect(secrets.write('tokens')).rejects.toThrow('could not save your sign-in');
});
