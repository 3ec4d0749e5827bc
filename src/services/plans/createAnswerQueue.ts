import {countOf, MS_PER_DAY, planLink, type Plan} from '@sevenish/contract';
import {without} from 'es-toolkit';
import {refusalLine, replaces, withAnswer, type Answer, type UnsentAnswer} from '../../entities/planAnswers';
import type {Api} from '../api/createApi';
import {isRefusal, messageOf} from '../api/errors';
import {queryKey} from '../api/keys';
import {patch, reloadSubjects} from '../cache/liveQueries';
import type {Core} from '../createCore';
import type {Notifications} from '../notifications/createNotifications';
import {createQueueSender} from '../session/queueSender';
import {createUnsentList} from '../session/unsentList';

const REFUSAL_KEPT_MS = 14 * MS_PER_DAY;
const NOT_SAVED = 'Your answer couldn’t be saved on this phone. Keep the app open until it is sent.';

/** Each request is safe to send twice, even if the vote closes in between. */
function request(api: Api, {planId: id, answer}: UnsentAnswer) {
    switch (answer.kind) {
        case 'vote':
            return api.call('voteInPlan', {
                id,
                restaurantId: answer.restaurantId,
                vote: answer.vote,
                reason: answer.reason,
            });
        case 'times':
            return api.call('setPlanAvailability', {id, times: answer.times});
        case 'rsvp':
            return api.call('setPlanRsvp', {id, answer: answer.answer, extra: answer.extra});
    }
}

/** Votes, ticked times and RSVPs. They are sent one at a time, and stay on the phone until sent. */
export function createAnswerQueue(core: Core, notifications: Notifications) {
    const {api, queries, connection, session, notices} = core;
    const list = createUnsentList<UnsentAnswer>(() => notices.toast(NOT_SAVED));
    const toSend = () => list.all().filter(({refusal}) => !refusal);

    function onSent(sent: UnsentAnswer) {
        patch<Plan>(queries, queryKey('getPlan', {id: sent.planId}), plan => withAnswer(plan, sent.answer));
        list.keep(without(list.all(), sent));
    }

    function onRefused(sent: UnsentAnswer, error: unknown) {
        const refusal = {late: isRefusal(error, 'VOTING_CLOSED', 'PLAN_OVER'), message: messageOf(error)};
        list.keep(list.all().map(each => (each === sent ? {...sent, waiting: false, refusal} : each)));
        const refused = list.all().filter(each => each.refusal && each.planId === sent.planId);
        notifications.warn({title: sent.planTitle, body: refusalLine(refused), link: planLink(sent.planId)});
    }

    const {sendAll, stop} = createQueueSender(connection, {
        toSend,
        request: next => request(api, next),
        onSent,
        onRefused,
        onStalled: () => list.keep(list.all().map(each => ({...each, waiting: !each.refusal}))),
        onEmptied: () => reloadSubjects(queries, 'plans'),
    });

    session.join({
        async start({storage}) {
            const isWanted = ({refusal, givenAt}: UnsentAnswer) => !refusal || Date.now() - givenAt < REFUSAL_KEPT_MS;
            await list.open(storage.unsentValue('answers', 1), answers => answers.filter(isWanted));
            sendAll();
        },
        unsent: () => (toSend().length > 0 ? countOf(toSend().length, 'plan answer') : null),
        wipe() {
            stop();
            list.close();
        },
    });

    return {
        store: list.store,

        give(plan: Pick<Plan, 'id' | 'title'>, answer: Answer) {
            const waiting = !connection.isOnline();
            const given = {planId: plan.id, planTitle: plan.title, answer, givenAt: Date.now(), waiting};
            list.keep([...list.all().filter(earlier => !replaces(given, earlier)), given]);
            sendAll();
        },

        dismissRefused: (planId: string) =>
            list.keep(list.all().filter(each => !each.refusal || each.planId !== planId)),
    };
}
