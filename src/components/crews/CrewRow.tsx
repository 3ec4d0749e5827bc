import type {Conversation, Crew} from '@sevenish/contract';
import {memo} from 'react';
import {namesIn} from '../../entities/crews';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccount} from '../../hooks/session/useAccount';
import PersonRow from '../people/PersonRow';
import ThreadRow from '../people/ThreadRow';
import CrewAvatar from './CrewAvatar';

interface Props {
    crew: Crew;
    /** The crew's thread, once it has a message. */
    conversation: Conversation | undefined;
}

function CrewRow({crew, conversation}: Props) {
    const navigation = useNavigation();
    const myId = useAccount().id;
    const row = {avatar: <CrewAvatar crew={crew} />, onPress: () => navigation.push('Crews/Show', {crewId: crew.id})};
    return conversation ? (
        <ThreadRow {...row} conversation={conversation} />
    ) : (
        <PersonRow {...row} title={crew.name} subtitle={namesIn(crew, myId)} />
    );
}

export default memo(CrewRow);
