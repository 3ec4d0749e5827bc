import {countOf} from '@sevenish/contract';
import {useFriends} from '../../hooks/friends/useFriends';
import Notice from '../Notice';

interface Props {
    /** The other members of the plan that the form is based on. */
    personIds: string[];
}

export default function LeftOutNotice({personIds}: Props) {
    const friends = useFriends().data;
    const strangers = friends ? personIds.filter(personId => !friends.some(({id}) => id === personId)) : [];
    const who = countOf(strangers.length, 'person', 'people');
    const message = `This leaves out ${who} from that plan, because you can only invite friends.`;
    return strangers.length > 0 && <Notice rounded icon="account-off-outline" message={message} />;
}
