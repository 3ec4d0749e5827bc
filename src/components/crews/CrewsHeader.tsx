import {useNavigation} from '../../hooks/navigation/useNavigation';
import CreateHeader from '../people/CreateHeader';

interface Props {
    title: string;
    isEmpty: boolean;
}

export default function CrewsHeader(section: Props) {
    const navigation = useNavigation();
    return (
        <CreateHeader
            {...section}
            action={{
                icon: 'account-group-outline',
                title: 'Make a crew',
                subtitle: 'For the friends you often eat with',
                onPress: () => navigation.openModal('Crews/New', {}),
            }}
        />
    );
}
