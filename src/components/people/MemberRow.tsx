import type {Person} from '@sevenish/contract';
import {useAccount} from '../../hooks/session/useAccount';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import Row, {type RowProps} from '../Row';

interface Props extends Pick<RowProps, 'subtitle' | 'aside'> {
    person: Person;
    /** The viewer may take others out of the group. */
    removable: boolean;
    onRemove(): void;
}

export default function MemberRow({person, removable, onRemove, ...row}: Props) {
    const isMe = person.id === useAccount().id;
    const name = person.displayName;
    return (
        <Row
            {...row}
            leading={<Avatar person={person} />}
            title={isMe ? `${name} (you)` : name}
            trailing={
                removable &&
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
