/** Stands in for react-native-keychain. */
export function createKeychain() {
    let entry: {password: string} | false = false;
    return {
        ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
        STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
        getGenericPassword: jest.fn(async () => entry),
        setGenericPassword: jest.fn(async (_username, password) => (entry = {password})),
        resetGenericPassword: jest.fn(async () => !(entry = false)),
    };
}
