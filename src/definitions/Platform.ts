import type {Calendar} from './Calendar';
import type {PickFiles} from './FilePicker';
import type {Locator} from './Locator';
import type {Navigator} from './Navigator';
import type {PhotoTools} from './PhotoTools';
import type {PushGateway} from './PushGateway';
import type {SignIn} from './SignIn';
import type {OpenSocket} from './Socket';
import type {AppSettings, Links, Secrets, Share, Signal} from './System';
import type {Transport} from './Transport';
import type {Views} from './Views';

/** Everything that the app needs from the device it runs on. index.js hands in the phone's, and dev/ the browser's. */
export interface Platform {
    settings: AppSettings;
    navigator: Navigator;
    transport: Transport;
    openSocket: OpenSocket;
    online: Signal;
    foreground: Signal;
    uses24HourClock(): boolean;
    signIn: SignIn;
    secrets: Secrets;
    locator: Locator;
    photos: PhotoTools;
    pickFiles: PickFiles;
    calendar: Calendar;
    share: Share;
    links: Links;
    views: Views;
    /** Absent unless the build includes a push vendor. */
    push?: PushGateway;
}
