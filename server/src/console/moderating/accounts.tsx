import {mdiMagnify} from '@mdi/js';
import {id, line, parse, Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {ReactElement} from 'react';
import {readPage} from '../../platform/database/paging';
import {setSuspended} from '../../features/accounts/profile/suspensionService';
import type {UserRow} from '../../features/accounts/profile/userQueries';
import {alreadyDecided} from '../../features/moderation/moderator';
import {recordRestored} from '../../features/moderation/reportGroups/decisionQueries';
import {TextField} from '../parts/fields';
import {Decisions, readDecision, SearchForm} from '../parts/Form';
import {Ago} from '../parts/labels';
import {Empty, PagedList, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {textOf} from '../parsers/values';
import type {Outcome, RequestContext} from '../requestContext';
import {moderate, readLog} from '../../features/moderation/logService';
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

async function requireAccount(query: Knex.QueryBuilder): Promise<UserRow> {
    const user = await query.first();
    if (!user) {
        throw new Refusal('NOT_FOUND', 'This account no longer exists.');
    }
    return user;
}

function Joined({user}: {user: UserRow}): ReactElement {
    return (
        <>
            Joined <Ago at={user.createdAt} />
        </>
    );
}

/** An address finds its account, but none is shown: moderators have no need to browse them. */
export async function finder({context: {db}, query, paging}: RequestContext): Promise<ReactElement> {
    const text = parse(searchText, textOf(query, 'who'));
    const users = text
        ? db('users').whereRaw(
              `status <> 'deleted' and (email = lower(:text) or starts_with(lower(display_name), lower(:text)))`,
              {text},
          )
        : db('users').where({status: 'suspended'});
    const page = await readPage<UserRow>(users, {direction: 'asc', columns: {id: id()}}, paging);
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

export async function account({context: {db}, id: personId}: RequestContext): Promise<ReactElement> {
    const [user, log] = await Promise.all([
        requireAccount(db('users').where({id: personId})),
        readLog(db, {personId}, {}),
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

/** It would lock them out of the console, perhaps as its only moderator. */
export function refuseOwnSuspension({actor}: RequestContext, personId: string): void {
    if (personId === actor.userId) {
        throw new Refusal('CONFLICT', 'You can’t suspend your own account.');
    }
}

export function decide(requestContext: RequestContext): Promise<Outcome> {
    const {context, id: personId} = requestContext;
    const suspending = readDecision(requestContext.form, ['suspend', 'restore']).decision === 'suspend';
    refuseOwnSuspension(requestContext, personId);
    return moderate(requestContext, async trx => {
        const user = await requireAccount(trx('users').where({id: personId}).forNoKeyUpdate());
        if (user.status !== (suspending ? 'active' : 'suspended')) {
            throw alreadyDecided();
        }
        await setSuspended(context, trx, personId, suspending);
        if (!suspending) {
            await recordRestored(trx, {targetType: 'user', targetId: personId});
        }
        return {
            confirmation: `${user.displayName} ${suspending ? 'is suspended' : 'can sign in again'}.`,
            log: {action: suspending ? 'Suspended an account' : 'Restored an account', personId},
        };
    });
}
