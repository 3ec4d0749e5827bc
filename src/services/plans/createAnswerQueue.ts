import {countOf, planLink, type Plan} from '@sevenish/contract';
import {random, without} from 'es-toolkit';
import {refusalLine, replaces, withAnswer, type Answer, type UnsentAnswer} from '../../entities/planAnswers';
import type {Api} from '../api/createApi';
import {isRefusal, isTemporary, messageOf} from '../api/errors';
import {queryKey} from '../api/keys';
import {patch, reloadSubjects} from '../cache/liveQueries';
import type {Core} from '../createCore';
import type {Notifications} from '../notifications/createNotifications';
import {createUnsentList} from '../session/unsentList';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 30_000;
const REFUSAL_KEPT_MS = 14 * 24 * 3_600_000;
const NOT_SAVED = 'Your answer couldn’t be saved on this phone. Keep the app open until it is sent.';

/** Each is safe to send twice, also across the close of the vote. */
function request(api: Api, {planId: id, answer}: UnsentAnswer) {
    switch (answer.kind) {
        case 'vote':
            return api.call('voteInPlan', {id, restaurantId: answer.restaurantId, vote: answer.vote});
        case 'times':
            return api.call('setPlanAvailability', {id, times: answer.times});
        case 'rsvp':
            return api.call('setPlanRsvp', {id, answer: answer.answer, extra: answer.extra});
    }
}

/** Votes, ticked times and answers about coming. They go one at a time, and stay on the phone until they have. */
export function createAnswerQueue(core: Core, notifications: Notifications) {
    const {api, queries, connection, session, notices} = core;
    const list = createUnsentList<UnsentAnswer>(() => notices.toast(NOT_SAVED));
    const toSend = () => list.all().filter(({refusal}) => !refusal);
    let underWay = false;
    let failures = 0;
    let retry: ReturnType<typeof setTimeout> | undefined;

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

    function tryLater() {
        list.keep(list.all().map(each => ({...each, waiting: !each.refusal})));
        if (connection.isOnline()) {
            retry = setTimeout(sendAll, Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS) * random(0.8, 1));
        }
    }

    async function sendInTurn() {
        for (let next = toSend()[0]; next; next = toSend()[0]) {
            try {
                await request(api, next);
                onSent(next);
            } catch (error) {
                // Meanwhile the person may have changed their mind, or the session ended.
                if (list.all().includes(next)) {
                    if (isTemporary(error) || isRefusal(error, 'UNAUTHENTICATED')) {
                        return tryLater();
                    }
                    onRefused(next, error);
                }
            }
        }
        failures = 0;
        void reloadSubjects(queries, 'plans');
    }

    function sendAll() {
        clearTimeout(retry);
        if (!underWay && toSend().length > 0) {
            underWay = true;
            void sendInTurn().finally(() => (underWay = false));
        }
    }

    connection.watch(online => online && sendAll());
    session.join({
        async start({storage}) {
            const isWanted = ({refusal, givenAt}: UnsentAnswer) => !refusal || Date.now() - givenAt < REFUSAL_KEPT_MS;
            await list.open(storage.unsentValue('answers', 1), answers => answers.filter(isWanted));
            sendAll();
        },
        unsent: () => (toSend().length > 0 ? countOf(toSend().length, 'plan answer') : null),
        wipe() {
            clearTimeout(retry);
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
