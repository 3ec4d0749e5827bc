import {useWatch, type Control} from 'react-hook-form';
import type {NewPlaceForm} from '../../entities/newPlaceForm';
import {useNamesake} from '../../hooks/contribute/useNewPlaceHints';
import {useOpenPlace} from '../../hooks/places/usePlace';
import Notice from '../Notice';

interface Props {
    control: Control<NewPlaceForm>;
}

export default function NamesakeNotice({control}: Props) {
    const [name, lat, lng] = useWatch({control, name: ['name', 'lat', 'lng']});
    const namesake = useNamesake({name, lat, lng});
    const openPlace = useOpenPlace();
    return (
        namesake && (
            <Notice
                rounded
                icon="content-duplicate"
                title="Possible duplicate"
                message={`${namesake.name} is already listed at this spot.`}
                action={{title: 'View', onPress: () => openPlace(namesake)}}
            />
        )
    );
}
