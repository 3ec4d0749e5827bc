import {despiteOutages} from '../../../bench/harness/patience';
import {FormBrowser} from '../../../dev/signIn/FormBrowser';
import {walkSignIn} from '../../../dev/signIn/walkSignIn';
import {newAddress} from '../../../server/test/people';
import {enterWith} from '../../../server/test/signIn';

/** Signs in by mailed code, and starts again only if told that the server or its mail is unavailable. */
export async function signInPatiently(server: Parameters<typeof enterWith>[0], email = newAddress()) {
    let browser: FormBrowser;
    const idToken = await despiteOutages(
        () => walkSignIn(server, email, (browser = new FormBrowser())),
        () => browser.status === 503,
    );
    return despiteOutages(() => enterWith(server, idToken));
}
