import type {Unsubscribe} from './System';

export interface PushMessage {
    title: string;
    body: string;
    /** A link into the app. */
    link: string;
    /** True when the person tapped the notification; false when it merely arrived. */
    opened: boolean;
}

export interface PushGateway {
    /** Gives this phone's push token. */
    register(): Promise<string>;
    onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
