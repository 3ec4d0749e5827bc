import type {Plan, PlanVoter} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {mayChange, standingOf} from '../../entities/planWording';
import {useAccount} from '../../hooks/session/useAccount';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Row from '../Row';

interface Props {
    plan: Plan;
    voter: PlanVoter;
    aside?: ReactNode;
    onRemove(): void;
}

export default function VoterRow({plan, voter, aside, onRemove}: Props) {
    const isMe = voter.id === useAccount().id;
    const name = voter.displayName;
    return (
        <Row
            leading={<Avatar person={voter} />}
            title={isMe ? `${name} (you)` : name}
            subtitle={standingOf(isMe ? {...voter, rsvp: plan.myRsvp} : voter, plan)}
            aside={aside}
            trailing={
                mayChange(plan) &&
                !isMe && (
                    <IconButton
                        icon="account-remove-outline"
                        color="muted"
                        label={`Remove ${name}`}
                        onPress={() => onRemove()}
                    />
                )
            }
        />
    );
}
