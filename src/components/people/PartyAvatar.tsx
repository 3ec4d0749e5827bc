import type {Party} from '@sevenish/contract';
import Avatar from '../Avatar';
import IconAvatar from './IconAvatar';

interface Props {
    party: Party;
}

export default function PartyAvatar({party: {kind, name, photoUrl}}: Props) {
    return kind === 'venue' ? (
        <IconAvatar icon="storefront-outline" />
    ) : (
        <Avatar person={{displayName: name, photoUrl}} />
    );
}
