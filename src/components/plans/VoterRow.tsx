import type {Plan, PlanVoter} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {mayChange, standingOf} from '../../entities/planWording';
import {useAccount} from '../../hooks/session/useAccount';
import MemberRow from '../people/MemberRow';

interface Props {
    plan: Plan;
    voter: PlanVoter;
    aside?: ReactNode;
    onRemove(): void;
}

export default function VoterRow({plan, voter, ...row}: Props) {
    const isMe = voter.id === useAccount().id;
    const standing = standingOf(isMe ? {...voter, rsvp: plan.myRsvp} : voter, plan);
    return <MemberRow {...row} person={voter} subtitle={standing} removable={mayChange(plan)} />;
}
