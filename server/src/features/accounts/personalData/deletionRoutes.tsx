import {ACCOUNT_PAGES, DELETION_DAYS, Refusal} from '@sevenish/contract';
import {Router, type RequestHandler} from 'express';
import type {ReactElement} from 'react';
import type {Context} from '../../../platform/context';
import {seal, unseal} from '../../../platform/crypto/sealing';
import {Page, sendPage} from '../../../platform/html/Page';
import {formFields} from '../../../platform/http/bodies';
import {fromNow} from '../../../platform/time/fromNow';
import {codeRoutes} from '../codes/codeRoutes';
import {CODE_MINUTES} from '../codes/codeMailQueries';
import {deleteAccount} from './deletionService';

const STYLES = ['accounts.css'];

/** Carried by the confirmation form, as proof that its address was just shown to be theirs. */
interface Permit {
    deletes: string;
    untilMs: number;
}

function Confirmation({email, permit}: {email: string; permit: string}): ReactElement {
    return (
        <Page title="Delete this account for good?" styles={STYLES}>
            <p className="muted">
                This deletes the account for <strong>{email}</strong>.
            </p>
            <ul>
                <li>You are signed out on every phone, and your ratings, photos and messages disappear at once.</li>
                <li>Another member takes over each plan that you organised, without your title and note.</li>
                <li>The rest of your data is erased within {DELETION_DAYS} days.</li>
                <li>Other people keep the messages that they wrote to you.</li>
                <li>Places that you added stay, without your name. Places that you own become unclaimed.</li>
            </ul>
            <form method="post" action={`${ACCOUNT_PAGES.deletion}/confirm`} className="actions">
                <input type="hidden" name="permit" value={permit} />
                {/* A second tap on the last page's Continue can land on this page's button. */}
                <label className="check">
                    <input type="checkbox" required />I understand that this can’t be undone
                </label>
                <button type="submit" className="danger">
                    Delete my account
                </button>
            </form>
            <p className="muted">To keep your account, close this page.</p>
        </Page>
    );
}

function NoAccount({email}: {email: string}): ReactElement {
    return (
        <Page title="There is nothing to delete" styles={STYLES}>
            <p className="muted">
                No account uses <strong>{email}</strong>. If you signed in with Apple and hid your address, use the one
                that Apple made for you. It is in your Apple Account, under Sign in with Apple.
            </p>
            <a className="button quiet wide" href={ACCOUNT_PAGES.deletion}>
                Try another address
            </a>
        </Page>
    );
}

function Deleted(): ReactElement {
    return (
        <Page title="Your account is deleted">
            <p className="muted">
                You are signed out everywhere. What is left of your data will be erased within {DELETION_DAYS} days.
            </p>
        </Page>
    );
}

/** Deleting an account without the app, which a suspended person may do too. */
export function deletionRoutes(context: Context): Router {
    const proveAddress = codeRoutes(context, {
        title: 'Delete your account',
        introduction: (
            <p className="muted">
                Enter the address of your Sevenish account, and we’ll send a code to check that it’s yours. Nothing is
                deleted until you confirm.
            </p>
        ),
        purpose: 'delete your Sevenish account',
        async onProven(email, {response}) {
            const user = await context.db('users').where({email}).first('id');
            if (!user) {
                return sendPage(response, <NoAccount email={email} />);
            }
            const permit: Permit = {deletes: user.id, untilMs: fromNow(context, {minutes: CODE_MINUTES}).getTime()};
            sendPage(response, <Confirmation email={email} permit={await seal(context, permit)} />);
        },
    });

    const confirm: RequestHandler = async (request, response) => {
        const permit = await unseal<Permit>(context, formFields(request).permit ?? '').catch(() => undefined);
        if (!permit?.deletes || permit.untilMs <= context.clock.now().getTime()) {
            throw new Refusal('FORBIDDEN', 'This page has expired, and nothing was deleted. Please start again.');
        }
        await deleteAccount(context, {id: permit.deletes});
        sendPage(response, <Deleted />);
    };

    return proveAddress.post('/confirm', confirm);
}
