import {countOf} from '@sevenish/contract';
import {refusalLine, WAITING_LABEL} from '../../entities/planAnswers';
import {useOffline} from '../../hooks/connection/useOffline';
import {useUnsentAnswers} from '../../hooks/plans/usePlan';
import {useServices} from '../../hooks/useServices';
import Notice from '../Notice';
import OfflineBanner from '../OfflineBanner';

interface Props {
    planId: string;
}

/** The Offline banner, with the state of any unsent or refused answers. */
export default function AnswerNotices({planId}: Props) {
    const {answers} = useServices();
    const offline = useOffline();
    const unsent = useUnsentAnswers(planId);
    const waitingCount = unsent.filter(({waiting}) => waiting).length;
    const refused = unsent.filter(({refusal}) => refusal);
    const held = waitingCount > 0 ? countOf(waitingCount, 'answer') : undefined;
    return (
        <>
            {held && !offline ? (
                <Notice icon="clock-outline" title={WAITING_LABEL} message={`${held}. We’ll keep trying.`} />
            ) : (
                <OfflineBanner message={`${held ?? 'Answers'} will be sent later.`} />
            )}
            {refused.length > 0 && (
                <Notice
                    tone="danger"
                    icon="alert-circle-outline"
                    message={refusalLine(refused)}
                    action={{title: 'OK', onPress: () => answers.dismissRefused(planId)}}
                />
            )}
        </>
    );
}
