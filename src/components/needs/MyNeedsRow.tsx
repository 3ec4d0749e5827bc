import {formatNeeds} from '@sevenish/contract';
import {KINDS_OF_NEED} from '../../entities/needsWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMyNeeds} from '../../hooks/needs/useMyNeeds';
import MenuRow from '../MenuRow';

export default function MyNeedsRow() {
    const navigation = useNavigation();
    return (
        <MenuRow
            icon="food-apple-outline"
            title="My needs"
            subtitle={formatNeeds(useMyNeeds()) || KINDS_OF_NEED}
            onPress={() => navigation.openModal('Plans/Needs', {})}
        />
    );
}
