import type {StoreApi} from 'zustand';
import type {Destination} from '../../src/definitions/routes';
import type {ReceivedPush} from '../preview/api';
import type {DeviceState} from './device';

/** How the panel, the tests and scripts reach into the phone's page. */
export interface PhoneControls {
    device: StoreApi<DeviceState>;
    /** Signs out whoever is in, and signs in as if the browser sheet had returned this identity token. */
    signInWith(idToken: string): Promise<void>;
    openLink(url: string): void;
    tapPush(push: ReceivedPush): void;
    /** Pushes a screen over the visible one. */
    push(destination: Destination): Promise<void>;
    /** Closes the visible screen. */
    close(): Promise<void>;
}

declare global {
    interface Window {
        phone: PhoneControls;
    }
}
