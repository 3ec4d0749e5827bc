import {randomUUID} from 'node:crypto';
import {mdiCancel, mdiMessageOutline} from '@mdi/js';
import {outgoingMessageSchema, parse} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {listGuestThreads, readGuestThread, replyAsPlace, setGuestBlocked} from '../../features/chat';
import {ownerPath} from '../../platform/http/addresses';
import {TextArea} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {useFrame} from '../parts/frame';
import {Ago, Count} from '../parts/labels';
import {Empty, PagedList, Pager, Row} from '../parts/lists';
import {Screen, Tabs} from '../parts/Screen';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {backToPlace} from './menu';

const REMOVED = 'This message was removed.';
const BLOCK_QUESTION = 'Block this guest? They won’t be told, and you will never see what they write while blocked.';

const LISTS = {
    open: {
        lead: 'We e-mail you if a message stays unread.',
        empty: (
            <Empty icon={mdiMessageOutline} title="No messages yet">
                Diners can write to you from your page in the app.
            </Empty>
        ),
    },
    blocked: {
        lead: 'Nothing that these guests write reaches you.',
        empty: (
            <Empty icon={mdiCancel} title="Nobody is blocked">
                To block a guest, open their messages.
            </Empty>
        ),
    },
};

async function listScreen(
    {context, owner, place, paging}: OwnerRequestContext,
    blocked: boolean,
): Promise<ReactElement> {
    const page = await listGuestThreads(context, owner, {restaurantId: place.id, blocked, ...paging});
    const {lead, empty} = blocked ? LISTS.blocked : LISTS.open;
    const tabs = [
        {href: ownerPath(place, 'inbox'), label: 'Messages'},
        {href: ownerPath(place, 'inbox', 'blocked'), label: 'Blocked'},
    ];
    return (
        <Screen title="Guest inbox" lead={lead} back={backToPlace(place)}>
            <Tabs tabs={tabs} />
            <div className="inbox" data-live={blocked || paging.cursor ? undefined : ownerPath(place, 'inbox')}>
                <PagedList page={page} look="rows" empty={empty}>
                    {({id, guestName, answered, lastBody, lastMessageAt, unreadCount}) => (
                        <Row
                            href={ownerPath(place, 'inbox', id)}
                            title={guestName}
                            subtitle={
                                lastBody === null ? undefined : `${answered ? 'You: ' : ''}${lastBody || REMOVED}`
                            }>
                            <Count value={unreadCount} meaning="unread" />
                            <Ago at={lastMessageAt} />
                        </Row>
                    )}
                </PagedList>
            </div>
        </Screen>
    );
}

export const list = (requestContext: OwnerRequestContext): Promise<ReactElement> => listScreen(requestContext, false);
export const blockedList = (requestContext: OwnerRequestContext): Promise<ReactElement> =>
    listScreen(requestContext, true);

function Composer({to, placeName, blocked}: {to: string; placeName: string; blocked: boolean}): ReactElement {
    // A reply from a page that was opened before the block comes back as it was typed.
    const hasTyped = Boolean(useFrame().requestContext.form.body);
    return blocked && !hasTyped ? (
        <p className="notice reply">This guest is blocked. They can’t tell, and nothing that they write reaches you.</p>
    ) : (
        <Form to={to} submit="Send" className="reply">
            <input type="hidden" name="clientId" value={randomUUID()} />
            <TextArea name="body" label={`Reply as ${placeName}`} />
        </Form>
    );
}

function Remedies({here, blocked}: {here: string; blocked: boolean}): ReactElement {
    return (
        <div className="remedies">
            <a className="button plain" href={`${here}/report`}>
                Report a message
            </a>
            {blocked ? (
                <Action to={`${here}/unblock`} label="Unblock guest" look="plain" />
            ) : (
                <Action to={`${here}/block`} label="Block guest" look="plain" question={BLOCK_QUESTION} />
            )}
        </div>
    );
}

export async function thread({context, owner, place, id, paging}: OwnerRequestContext): Promise<ReactElement> {
    const page = await readGuestThread(context, owner, {restaurantId: place.id, conversationId: id, ...paging});
    const here = ownerPath(place, 'inbox', id);
    return (
        <Screen title={page.guestName} back={{href: ownerPath(place, 'inbox'), label: 'Guest inbox'}}>
            <div data-live={paging.cursor ? undefined : here}>
                <Pager page={page} first="Latest messages" next="Earlier messages" />
                <ol className="thread">
                    {[...page.items].reverse().map(message => (
                        <li key={message.id} className={message.senderRole}>
                            <p>{message.removed ? <em>{REMOVED}</em> : message.body}</p>
                            <small>
                                {message.senderRole === 'venue' ? 'You' : page.guestName} · <Ago at={message.sentAt} />
                            </small>
                        </li>
                    ))}
                </ol>
            </div>
            {page.guestLeft ? (
                <p className="notice reply">This guest deleted their account, and their messages went with it.</p>
            ) : (
                <>
                    <Composer to={here} placeName={place.name} blocked={page.blocked} />
                    <Remedies here={here} blocked={page.blocked} />
                </>
            )}
        </Screen>
    );
}

export async function reply({context, owner, id, form}: OwnerRequestContext): Promise<Outcome> {
    const {body, clientId} = form;
    await replyAsPlace(context, owner, parse(outgoingMessageSchema, {conversationId: id, body, clientId}));
    return {};
}

function blocking(blocked: boolean, confirmation?: string): (requestContext: OwnerRequestContext) => Promise<Outcome> {
    return async ({context, owner, place, id}) => {
        await setGuestBlocked(context, owner, {restaurantId: place.id, conversationId: id, blocked});
        return {next: ownerPath(place, 'inbox', id), confirmation};
    };
}

export const block = blocking(true);
export const unblock = blocking(false, 'The guest is unblocked. Their next message will reach you.');
