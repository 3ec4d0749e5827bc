import {mdiMagnify} from '@mdi/js';
import {line, parse} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {decideSuspension, findAccounts, getAnyAccount, type UserRow} from '../../features/accounts';
import {readLog} from '../../features/moderation';
import {textOf} from '../parsers/values';
import {TextField} from '../parts/fields';
import {Decisions, readDecision, SearchForm} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, RequestContext} from '../requestContext';
import {LogTable} from './logPage';

const FINDER = {href: '/console/accounts', label: 'Accounts'};
const searchText = line('The search', 254);

const STANDINGS = {
    active: {
        note: 'Suspending this account signs the person out everywhere and stops them from signing in.',
        choices: {suspend: {label: 'Suspend account', look: 'danger'}},
    },
    suspended: {
        note: 'This account is suspended, so the person can’t sign in.',
        choices: {restore: {label: 'Restore account'}},
    },
    deleted: {note: 'This person has deleted their account.', choices: {}},
} as const;

function Joined({user}: {user: UserRow}): ReactElement {
    return (
        <>
            Joined <Ago at={user.createdAt} />
        </>
    );
}

/** An address finds its account, but none is shown: moderators have no need to browse them. */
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
        <Screen title="Accounts" lead="Find an account to suspend it. Suspended accounts are listed until you search.">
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
    const [user, log] = await Promise.all([
        getAnyAccount(context, actor, personId),
        readLog(context, actor, {personId}),
    ]);
    const {note, choices} = STANDINGS[user.status];
    return (
        <Screen title={user.displayName} lead={<Joined user={user} />} back={FINDER}>
            <div className="panel">
                <p>{note}</p>
                <Decisions itemId={personId} choices={choices} />
            </div>
            <LogTable title="Latest decisions" entries={log.items} />
        </Screen>
    );
}

export async function decide({context, actor, id, form}: RequestContext): Promise<Outcome> {
    const suspending = readDecision(form, ['suspend', 'restore']).decision === 'suspend';
    const {user} = await decideSuspension(context, actor, id, suspending);
    return {confirmation: `${user.displayName} ${suspending ? 'is suspended' : 'can sign in again'}.`};
}
