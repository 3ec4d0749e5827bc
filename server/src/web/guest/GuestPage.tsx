import {ACCOUNT_PAGES, formatMealTime, formatTurnout, type Plan} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Page} from '../../platform/html/Page';
import {Ballot} from './Ballot';
import {JoinForm, type Attempt} from './JoinForm';
import {Result} from './Result';

interface Props {
    path: string;
    /** Without its people: of them the page shows two first names and a count. */
    plan: Omit<Plan, 'members' | 'guests'>;
    /** Undefined until they have joined. */
    guestName: string | undefined;
    organiserName: string | undefined;
    now: Date;
    attempt?: Attempt;
}

function Stage({path, plan, guestName, organiserName = 'The organiser', attempt}: Props): ReactElement {
    switch (plan.state) {
        case 'open':
            return guestName ? (
                <Ballot path={path} places={plan.places} guestName={guestName} hasVoted={plan.hasVoted} />
            ) : (
                <JoinForm path={path} plan={plan} organiserName={organiserName} attempt={attempt} />
            );
        case 'decided':
            return <Result path={path} plan={plan} />;
        case 'undecided':
            return <p className="notice">{`No place won. ${organiserName} will pick one, and it will show here.`}</p>;
        case 'cancelled':
            return <p className="notice">This plan was cancelled.</p>;
    }
}

export function GuestPage(props: Props): ReactElement {
    const {plan, now, attempt} = props;
    const belongsToField = attempt?.refusal.fields && !('vote' in attempt.typed);
    return (
        <Page title={plan.title} styles={['guest.css']} scripts={['guest.js']}>
            <p className="when">{formatMealTime(plan, now)}</p>
            {plan.state !== 'cancelled' && <p className="turnout muted">{formatTurnout(plan, now)}</p>}
            <p id="problem" role="alert" className="notice">
                {belongsToField ? undefined : attempt?.refusal.message}
            </p>
            <Stage {...props} />
            <footer className="muted">
                <p>
                    A guest’s name and votes are erased a day after the meal.{' '}
                    <a href={ACCOUNT_PAGES.privacy}>Privacy</a>
                </p>
                {plan.places.some(({fromOsm}) => fromOsm) && (
                    <a href="https://www.openstreetmap.org/copyright">Place data © OpenStreetMap contributors</a>
                )}
            </footer>
        </Page>
    );
}
