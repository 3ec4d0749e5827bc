import {choice, id, paging, parse} from '@sevenish/contract';
import {object} from 'yup';
import {blockSenderAsGuest, readOthersAsGuest} from '../../features/chat';
import {guestOf, requireGuest, type Visit} from '../../features/plans';
import {reportAsGuest} from '../../features/reports';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/html/Page';
import {guestPath} from '../../platform/http/addresses';
import {formFields} from '../../platform/http/bodies';
import type {Exchange} from '../../platform/http/endpoints';
import {SafetyPage} from './SafetyPage';

const CONFIRMATIONS = {
    report: 'Thank you. A moderator will look at that message.',
    block: 'Blocked. You won’t see each other’s new messages here, and they aren’t told.',
    unblock: 'You’ve unblocked them.',
};

const deed = choice(['report', 'block', 'unblock'] as const);
const querySchema = object({cursor: paging.cursor, done: deed});
const formSchema = object({messageId: id().required(), deed: deed.required()});

export async function showSafety(context: Context, {request, response}: Exchange, visit: Visit): Promise<void> {
    const [guest, path] = [guestOf(context, visit), guestPath(visit.token)];
    if (!guest?.inThread) {
        return response.redirect(303, `${path}/`);
    }
    const {cursor, done} = parse(querySchema, request.query);
    const messages = await readOthersAsGuest(context, {id: visit.plan.id, memberId: guest.id}, cursor);
    sendPage(response, <SafetyPage path={path} messages={messages} confirmation={done && CONFIRMATIONS[done]} />);
}

export async function takeSafetyForm(context: Context, {request, response}: Exchange, visit: Visit): Promise<void> {
    const memberId = requireGuest(context, visit).id;
    const form = parse(formSchema, formFields(request));
    await (form.deed === 'report'
        ? reportAsGuest(context, memberId, form.messageId)
        : blockSenderAsGuest(context, {id: visit.plan.id, memberId}, form.messageId, form.deed === 'block'));
    response.redirect(303, `${guestPath(visit.token)}/safety?done=${form.deed}`);
}
