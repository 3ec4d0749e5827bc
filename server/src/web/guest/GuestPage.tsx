import {formatMealTime, formatTurnout, guestLink, offersTimes, planLink, takesSuggestions} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Page} from '../../platform/html/Page';
import {Ballot} from './Ballot';
import {Footer} from './Footer';
import {Headcount} from './Headcount';
import {JoinForm} from './JoinForm';
import {MemberNote} from './MemberNote';
import {Needs} from './Needs';
import type {PartProps} from './partProps';
import {PersonalLink} from './PersonalLink';
import {FinalTally, Winner} from './Result';
import {Thread} from './Thread';
import {Times} from './Times';

interface Props extends PartProps {
    /** The plan's guest link until the guest has joined, and then their personal link. */
    link: {token: string; url: string};
    showsEarlier: boolean;
}

const isOn = ({state, over}: Props['plan']) => state !== 'cancelled' && !over;

function standingOf({plan, guest, organiserName}: Props): string | undefined {
    if (plan.state === 'cancelled') {
        return 'This plan was cancelled.';
    }
    if (plan.state === 'undecided') {
        const next = plan.isOrganiser
            ? 'Pick one in the app.'
            : `${organiserName} will pick one, and it will show here.`;
        return plan.over ? 'This plan is over.' : `There is no place yet. ${next}`;
    }
    return guest?.isNudged && !plan.over ? `${organiserName} is waiting for your answer.` : undefined;
}

function Questions(props: Props & {name: string}): ReactElement {
    const {plan, name} = props;
    const asked = takesSuggestions(plan) ? 'Answer for each place' : 'Pick the times that suit you';
    return (
        <>
            <p id="instructions">{`${asked}, ${name}. Your answers save as you tap, and everyone sees the totals.`}</p>
            {offersTimes(plan) && <Times {...props} />}
            {takesSuggestions(plan) && <Ballot {...props} />}
            {plan.hasVoted && (
                <p
                    id="progress"
                    className="notice good">{`Thanks, ${name}. Your votes are in, and the result will show here.`}</p>
            )}
        </>
    );
}

function Joined(props: Props & {name: string}): ReactElement {
    const {plan, name, link, guest, inside} = props;
    return (
        <>
            {plan.state === 'open' && <Questions {...props} />}
            {isOn(plan) && <Headcount {...props} />}
            {isOn(plan) && props.takesNeeds && <Needs {...props} />}
            {!guest?.byMail && (isOn(plan) || inside) && <Thread {...props} />}
            {['decided', 'undecided'].includes(plan.state) && plan.votedCount > 0 && plan.places.length > 1 && (
                <FinalTally {...props} />
            )}
            {guest?.byMail ? (
                <MemberNote name={name} planId={plan.id} />
            ) : (
                <PersonalLink name={name} url={link.url} appLink={isOn(plan) ? guestLink(link.token) : undefined} />
            )}
        </>
    );
}

function Outside(props: Props): ReactElement | false {
    const {plan, isMember, link} = props;
    if (isMember) {
        return (
            <p id="member" className="invitation">
                You’re in this plan as yourself now, and your answers are kept.{' '}
                <a href={planLink(plan.id)}>Open it in the app</a>
            </p>
        );
    }
    return isOn(plan) && <JoinForm {...props} appLink={guestLink(link.token)} />;
}

export function GuestPage(props: Props): ReactElement {
    const {plan, guest, inside, now, attempt} = props;
    const belongsToField = attempt?.refusal.fields && 'displayName' in attempt.typed;
    const standing = standingOf(props);
    const sharedPlaces = inside?.messages.items.flatMap(({place}) => place ?? []) ?? [];
    return (
        <Page title={plan.title} styles={['guest.css']} scripts={['guest.js']}>
            <div id="facts">
                {!offersTimes(plan) && plan.state !== 'decided' && <p className="when">{formatMealTime(plan, now)}</p>}
                {plan.state === 'open' && <p className="details">{formatTurnout(plan, now)}</p>}
            </div>
            <p id="problem" role="alert" className="notice">
                {belongsToField ? undefined : attempt?.refusal.message}
            </p>
            {standing && (
                <p id="standing" className="notice">
                    {standing}
                </p>
            )}
            <Winner {...props} />
            {plan.note && (
                <p id="note" className="invitation" dir="auto">
                    {plan.note}
                </p>
            )}
            {guest ? <Joined {...props} name={guest.name} /> : <Outside {...props} />}
            <Footer places={[...plan.places, ...sharedPlaces]} forMember={guest?.byMail} />
        </Page>
    );
}
