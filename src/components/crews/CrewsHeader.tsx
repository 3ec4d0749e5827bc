import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';
import ActionHeader from '../plans/ActionHeader';
import HeaderAction from '../plans/HeaderAction';

interface Props {
    hasCrews: boolean;
}

/** Someone with no crew is told what one is. After that, making another takes no row of its own. */
export default function CrewsHeader({hasCrews}: Props) {
    const navigation = useNavigation();
    const makeCrew = () => navigation.openModal('Crews/New', {});
    return (
        <>
            <ActionHeader title="Crews">
                {hasCrews && <HeaderAction title="Make a crew" onPress={makeCrew} />}
            </ActionHeader>
            {!hasCrews && (
                <MenuRow
                    leading={<IconAvatar icon="account-group-outline" />}
                    title="Make a crew"
                    subtitle="For the friends you often eat with"
                    onPress={makeCrew}
                />
            )}
        </>
    );
}
