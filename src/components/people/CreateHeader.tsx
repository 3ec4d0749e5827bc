import type {IconName} from '../Icon';
import MenuRow from '../MenuRow';
import ActionHeader from '../plans/ActionHeader';
import HeaderAction from '../plans/HeaderAction';
import IconAvatar from './IconAvatar';

interface Props {
    title: string;
    isEmpty: boolean;
    action: {icon: IconName; title: string; subtitle: string; onPress(): void};
}

/** A section's header, with the action that adds to it. An empty section explains the action in a row instead. */
export default function CreateHeader({title, isEmpty, action: {icon, ...action}}: Props) {
    return (
        <>
            <ActionHeader title={title}>
                {!isEmpty && <HeaderAction title={action.title} onPress={action.onPress} />}
            </ActionHeader>
            {isEmpty && <MenuRow leading={<IconAvatar icon={icon} />} {...action} />}
        </>
    );
}
