import {mdiFlagOutline} from '@mdi/js';
import {id as idField, parse, reportFormSchema} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {readGuestThread} from '../../features/chat';
import {sendReport} from '../../features/reports';
import {ownerPath} from '../../platform/http/addresses';
import {Chips, TextArea} from '../parts/fields';
import {Form} from '../parts/Form';
import {REASON_LABELS} from '../parts/labels';
import {Empty, Pager} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, OwnerRequestContext} from '../requestContext';

const formSchema = reportFormSchema.shape({targetId: idField().label('The message').required('Choose a message.')});

export async function editor({context, owner, place, id, paging}: OwnerRequestContext): Promise<ReactElement> {
    const page = await readGuestThread(context, owner, {restaurantId: place.id, conversationId: id, ...paging});
    const messages = page.items.filter(({senderRole, removed}) => senderRole === 'user' && !removed).reverse();
    const options = Object.fromEntries(messages.map(message => [message.id, message.body]));
    return (
        <Screen
            title="Report a message"
            lead="Moderators see the message that you choose, and no others."
            back={{href: ownerPath(place, 'inbox', id), label: page.guestName}}>
            <Pager page={page} first="Latest messages" next="Earlier messages" />
            {messages.length > 0 ? (
                <Form submit="Send report">
                    <Chips type="radio" name="targetId" label="Message" options={options} stacked />
                    <Chips type="radio" name="reason" label="Reason" options={REASON_LABELS} />
                    <TextArea name="note" label="Note (optional)" />
                </Form>
            ) : (
                <Empty icon={mdiFlagOutline} title="Nothing to report here">
                    These messages are yours, or have been removed already.
                </Empty>
            )}
        </Screen>
    );
}

export async function send({context, owner, place, id, form}: OwnerRequestContext): Promise<Outcome> {
    const {targetId, reason, note} = form;
    await sendReport(context, owner, {...parse(formSchema, {targetId, reason, note}), targetType: 'message'});
    return {next: ownerPath(place, 'inbox', id), confirmation: 'Thank you. A moderator will look at the message.'};
}
