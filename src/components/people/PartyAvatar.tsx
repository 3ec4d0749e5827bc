import type {Conversation} from '@sevenish/contract';
import Avatar from '../Avatar';
import IconAvatar from './IconAvatar';

interface Props {
    party: Conversation['party'];
}

const ICONS = {venue: 'storefront-outline', group: 'account-group-outline'} as const;

export default function PartyAvatar({party: {kind, name, photoUrl}}: Props) {
    return kind !== 'person' ? <IconAvatar icon={ICONS[kind]} /> : <Avatar person={{displayName: name, photoUrl}} />;
}
