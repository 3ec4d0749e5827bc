import type {Place} from '@sevenish/contract';
import {useOpenThread} from '../../hooks/chat/useOpenThread';
import MenuRow from '../MenuRow';

interface Props {
    place: Pick<Place, 'id' | 'takesMessages'>;
}

export default function MessagePlaceRow({place: {id, takesMessages}}: Props) {
    const {openThread, opening} = useOpenThread();
    return takesMessages ? (
        <MenuRow
            icon="message-outline"
            title="Message venue"
            busy={opening}
            onPress={() => openThread({kind: 'venue', id})}
        />
    ) : null;
}
