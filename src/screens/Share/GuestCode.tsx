import {noop} from 'es-toolkit';
import {useCallback, useEffect} from 'react';
import QrPage from '../../components/share/QrPage';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ShareRoutes} from '../../definitions/routes/Share';
import {nameFew} from '../../entities/planWording';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useOffline} from '../../hooks/connection/useOffline';
import {useGuests} from '../../hooks/plans/useGuests';
import {RELOADS_PLANS, usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Guest QR code'}};

export default function GuestCode({planId}: ShareRoutes['Share/GuestCode']) {
    const {data: plan} = usePlan(planId);
    const {shareLink} = useGuests(planId);
    // This isn't a query, since a reload would turn the link back on after the organiser turned it off.
    const {data, error, mutateAsync} = useApiMutation('openGuestLink', RELOADS_PLANS);
    const open = useCallback(() => {
        mutateAsync({id: planId}).catch(noop);
    }, [mutateAsync, planId]);
    const offline = useOffline();
    useEffect(() => {
        if (!data) {
            open();
        }
    }, [data, offline, open]);
    return (
        <QrPage
            link={{data, error, refetch: open}}
            title={plan?.title}
            advice="Friends point their camera at this to answer as guests. No app needed."
            note={plan?.guests.length ? `${nameFew(plan.guests, 'guests')} joined` : undefined}
            onShare={() => plan && shareLink(plan)}
        />
    );
}
