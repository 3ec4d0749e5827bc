import AsyncStorage from '@react-native-async-storage/async-storage';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';

/** Something that waits for a sign-in. It is stored, since the app may be closed while its user fetches a mailed code. */
export function createHeldValue(key: string) {
    const store = createStore<{value: string | null}>(() => ({value: null}));
    return {
        store,

        async restore() {
            const stored = await AsyncStorage.getItem(key).catch(() => null);
            store.setState(({value}) => ({value: value ?? stored}));
        },

        hold(value: string) {
            store.setState({value});
            AsyncStorage.setItem(key, value).catch(noop);
        },

        take() {
            const {value} = store.getState();
            if (value) {
                store.setState({value: null});
                AsyncStorage.removeItem(key).catch(noop);
            }
            return value;
        },
    };
}
