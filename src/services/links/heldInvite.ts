import AsyncStorage from '@react-native-async-storage/async-storage';
import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';

const KEY = 'invite';

/** The invite that waits for a sign-up. It is stored, since the app may be closed while its user fetches a mailed code. */
export function createHeldInvite() {
    const store = createStore<{code: string | null}>(() => ({code: null}));
    return {
        store,

        async restore() {
            const stored = await AsyncStorage.getItem(KEY).catch(() => null);
            store.setState(({code}) => ({code: code ?? stored}));
        },

        hold(code: string) {
            store.setState({code});
            AsyncStorage.setItem(KEY, code).catch(noop);
        },

        take() {
            const {code} = store.getState();
            if (code) {
                store.setState({code: null});
                AsyncStorage.removeItem(KEY).catch(noop);
            }
            return code;
        },
    };
}
