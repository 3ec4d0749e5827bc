import {mdiMagnify} from '@mdi/js';
import {line, parse} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {decideSuspension, findAccounts, getAnyAccount, type UserRow} from '../../features/accounts';
import {readLog} from '../../features/moderation';
import {getLastShownProfilePhoto, type PhotoRow} from '../../features/photos';
import {setContentHidden} from '../../features/reports';
import {textOf} from '../parsers/values';
import {TextField} from '../parts/fields';
import {Decisions, readDecision, SearchForm} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {asLogged, type Outcome, type RequestContext} from '../requestContext';
import {LogTable} from './logPage';
import {WholePhoto} from './PhotoGrid';

const FINDER = {href: '/console/accounts', label: 'Accounts'};
const searchText = line('The search', 254);

const STANDINGS = {
    active: {
        note: 'Suspending this account signs the person out everywhere, stops them from signing in and hides their profile photo.',
        choices: {suspend: {label: 'Suspend account', look: 'danger'}},
    },
    suspended: {
        note: 'This account is suspended, so the person can’t sign in and shows no profile photo.',
        choices: {restore: {label: 'Restore account'}},
    },
    deleted: {note: 'This person has deleted their account.', choices: {}},
} as const;

const HIDE_PHOTO = {hidePhoto: {label: 'Hide photo', look: 'danger'}} as const;
const RESTORE_PHOTO = {restorePhoto: {label: 'Restore photo', look: 'quiet'}} as const;

function ProfilePhoto({photo, user}: {photo: PhotoRow; user: UserRow}): ReactElement {
    const isHidden = photo.state !== 'approved';
    return (
        <>
            <h2>Profile photo {isHidden && <span className="chip bad">Hidden</span>}</h2>
            <div className="photos">
                <div>
                    <a href={`/console/photos/${photo.id}/full.jpg`}>
                        <WholePhoto id={photo.id} by={user.displayName} />
                    </a>
                    <Decisions itemId={photo.id} choices={isHidden ? RESTORE_PHOTO : HIDE_PHOTO} />
                </div>
            </div>
        </>
    );
}

function Joined({user}: {user: UserRow}): ReactElement {
    return (
        <>
            Joined <Ago at={user.createdAt} />
        </>
    );
}

/** Moderators can search by e-mail address, but addresses are never shown. */
export async function finder({context, actor, query, paging}: RequestContext): Promise<ReactElement> {
    const text = parse(searchText, textOf(query, 'who'));
    const page = await findAccounts(context, actor, text, paging);
    const empty = text ? (
        <Empty icon={mdiMagnify} title="No account matches">
            Enter the start of a name, or a whole e-mail address.
        </Empty>
    ) : (
        <Empty title="Nobody is suspended">Search for an account, or open one from a report.</Empty>
    );
    return (
        <Screen title="Accounts" lead="Search for any account. Suspended accounts are listed below.">
            <SearchForm>
                <TextField name="who" label="Name or e-mail address" type="search" />
            </SearchForm>
            <PagedList page={page} look="rows" empty={empty}>
                {user => (
                    <Row href={`${FINDER.href}/${user.id}`} title={user.displayName} subtitle={<Joined user={user} />}>
                        {user.status === 'suspended' && <span className="chip bad">Suspended</span>}
                    </Row>
                )}
            </PagedList>
        </Screen>
    );
}

export async function account({context, actor, id: personId}: RequestContext): Promise<ReactElement> {
    const [user, photo, log] = await Promise.all([
        getAnyAccount(context, actor, personId),
        getLastShownProfilePhoto(context, actor, personId),
        readLog(context, actor, {personId}),
    ]);
    const {note, choices} = STANDINGS[user.status];
    return (
        <Screen title={user.displayName} lead={<Joined user={user} />} back={FINDER}>
            <div className="panel">
                <p>{note}</p>
                <Decisions itemId={personId} choices={choices} />
            </div>
            {photo && <ProfilePhoto photo={photo} user={user} />}
            <LogTable title="Latest decisions" entries={log.items} />
        </Screen>
    );
}

export async function decide({context, actor, id, form}: RequestContext): Promise<Outcome> {
    const {itemId, decision} = readDecision(form, ['suspend', 'restore', 'hidePhoto', 'restorePhoto']);
    if (decision === 'hidePhoto' || decision === 'restorePhoto') {
        const photo = {type: 'photo', restaurantId: null, id: itemId, hidden: decision === 'hidePhoto'} as const;
        return asLogged(await setContentHidden(context, actor, photo));
    }
    const suspending = decision === 'suspend';
    const {user} = await decideSuspension(context, actor, id, suspending);
    return {confirmation: `${user.displayName} ${suspending ? 'is suspended' : 'can sign in again'}.`};
}
