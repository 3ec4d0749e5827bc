import {addEventListener, configure} from '@react-native-community/netinfo';
import type {Signal} from '../definitions/System';

// By default the library polls a Google host on iOS. Our own requests show whether the server is within reach.
configure({reachabilityShouldRun: () => false});

export const online: Signal = {
    watch: listener => addEventListener(({isConnected}) => listener(isConnected !== false)),
};
