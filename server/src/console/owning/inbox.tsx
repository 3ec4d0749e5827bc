import {randomUUID} from 'node:crypto';
import {mdiMessageOutline} from '@mdi/js';
import {outgoingMessageSchema, parse} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {listGuestThreads, readGuestThread, replyAsVenue} from '../../features/chat/venueInbox';
import {TextArea} from '../parts/fields';
import {Form} from '../parts/Form';
import {Ago, Count} from '../parts/labels';
import {Empty, PagedList, Pager, Row} from '../parts/lists';
import {Screen} from '../parts/Screen';
import {ownerPath} from '../paths';
import type {Outcome, OwnerVisit} from '../visit';
import {backToPlace} from './menu';

const REMOVED = 'This message was removed.';

export async function list({context, owner, place, paging}: OwnerVisit): Promise<ReactElement> {
    const page = await listGuestThreads(context, owner, {restaurantId: place.id, ...paging});
    const empty = (
        <Empty icon={mdiMessageOutline} title="No messages yet">
            Diners can write to you from your page in the app.
        </Empty>
    );
    return (
        <Screen title="Guest inbox" lead="We e-mail you when a message waits unread." back={backToPlace(place)}>
            <div className="inbox" data-live={paging.cursor ? undefined : ownerPath(place, 'inbox')}>
                <PagedList page={page} look="rows" empty={empty}>
                    {({id, guestName, answered, lastBody, lastMessageAt, unreadCount}) => (
                        <Row
                            href={ownerPath(place, 'inbox', id)}
                            title={guestName}
                            subtitle={`${answered ? 'You: ' : ''}${lastBody || REMOVED}`}>
                            <Count value={unreadCount} meaning="unread" />
                            <Ago at={lastMessageAt} />
                        </Row>
                    )}
                </PagedList>
            </div>
        </Screen>
    );
}

export async function thread({context, owner, place, id, paging}: OwnerVisit): Promise<ReactElement> {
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
            <Form to={here} submit="Send" className="reply">
                <input type="hidden" name="clientId" value={randomUUID()} />
                <TextArea name="body" label={`Reply as ${place.name}`} />
            </Form>
        </Screen>
    );
}

export async function reply({context, owner, id, form}: OwnerVisit): Promise<Outcome> {
    const {body, clientId} = form;
    await replyAsVenue(context, owner, parse(outgoingMessageSchema, {conversationId: id, body, clientId}));
    return {};
}
