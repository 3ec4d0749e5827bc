import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import IconAvatar from '../people/IconAvatar';

interface Props {
    subtitle: string;
}

export default function StartPlanRow({subtitle}: Props) {
    const navigation = useNavigation();
    return (
        <MenuRow
            leading={<IconAvatar icon="plus" />}
            title="Start a plan"
            subtitle={subtitle}
            onPress={() => navigation.openModal('Plans/New', {})}
        />
    );
}
