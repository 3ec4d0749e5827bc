import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything in the phone's ordinary storage, keys included. */
export async function storedText() {
    return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}
