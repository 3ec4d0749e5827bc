import type {PlaceCard} from '@sevenish/contract';
import {useSaveToggle} from '../../hooks/lists/useSaveToggle';
import PlaceAction from '../places/PlaceAction';

interface Props {
    place: PlaceCard;
}

export default function SaveAction({place}: Props) {
    const {saved, toggle} = useSaveToggle(place);
    return (
        <PlaceAction
            toggles
            icon={saved ? 'bookmark' : 'bookmark-outline'}
            label={saved ? 'Saved' : 'Save'}
            selected={saved}
            onPress={toggle}
        />
    );
}
