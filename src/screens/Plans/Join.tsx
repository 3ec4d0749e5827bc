import {browserPathOf, formatMealTime, type PlanLink} from '@sevenish/contract';
import {useEffect, useEffectEvent} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useScreenVisible} from '../../hooks/navigation/useScreenVisible';
import {useMinute} from '../../hooks/time/useMinute';

export const options: ScreenOptions = {topBar: {title: 'Join a plan'}};

function wordingOf({standing, organiserName, guestName}: PlanLink) {
    const takeover = guestName ? ` You’ll keep the answers that you gave as ${guestName}.` : '';
    const wording = {
        outside: [
            'silverware-fork-knife',
            `${organiserName} is organising, and can let you in.${takeover}`,
            'Ask to join',
        ],
        asked: ['timer-sand', `You’ve asked to join. You’ll be told when ${organiserName} agrees.`],
        declined: ['account-cancel-outline', `${organiserName} hasn’t added you to this plan.`],
        member: guestName
            ? ([
                  'account-switch-outline',
                  `You’re in this plan, and this is the link of its guest ${guestName}. If that’s you, you’re counted twice.`,
                  `I’m ${guestName}`,
              ] as const)
            : (['check', 'You’re in this plan.'] as const),
    } as const;
    const [icon, message, action] = wording[standing];
    return {icon, message, action};
}

/** Where a guest link leads someone who has the app. */
export default function Join({token}: PlansRoutes['Plans/Join']) {
    const navigation = useNavigation();
    const visible = useScreenVisible();
    const now = useMinute();
    const openAddress = useOpenAddress();
    const query = useApiQuery('getPlanLink', {token}, {staleTime: 0, gcTime: 0, meta: {persist: false}});
    const ask = useApiMutation('askToJoinPlan', {
        invalidates: ['getPlanLink', 'getPlan'],
        onSuccess: link => link.planId && open(link.planId),
    });

    function open(planId: string) {
        return navigation.showInTab('People', {route: 'Plans/Show', params: {planId}});
    }

    const joinedId = visible && !query.data?.guestName ? query.data?.planId : undefined;
    const onJoined = useEffectEvent(open);
    useEffect(() => {
        if (joinedId) {
            void onJoined(joinedId);
        }
    }, [joinedId]);

    return (
        <>
            <OfflineBanner />
            <QueryState query={query}>
                {link => {
                    const {icon, message, action} = wordingOf(link);
                    return (
                        <ScrollPage onRefresh={query.refetch}>
                            <EmptyState
                                icon={icon}
                                title={link.title}
                                message={`${formatMealTime(link, now)}\n${message}`}
                                action={action && {title: action, onPress: () => ask.mutate({token})}}
                            />
                            {['outside', 'asked'].includes(link.standing) && (
                                <Button
                                    kind="plain"
                                    icon="open-in-new"
                                    title="Answer as a guest"
                                    onPress={() => openAddress(browserPathOf('guest', token))}
                                />
                            )}
                        </ScrollPage>
                    );
                }}
            </QueryState>
        </>
    );
}
