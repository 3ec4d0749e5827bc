import type {MealTime} from '@sevenish/contract';
import type {ComponentProps} from 'react';
import {toLocalText} from '../../entities/planTimes';
import OfflineBanner from '../OfflineBanner';
import PlacePicker from '../places/PlacePicker';
import FoundPlaceRow from './FoundPlaceRow';
import HoursLoader from './HoursLoader';

interface Props extends ComponentProps<typeof PlacePicker> {
    times: MealTime[];
}

/** The place picker, with each place's hours for the meal. */
export default function MealPlacePicker({times, ...picker}: Props) {
    return (
        <>
            <OfflineBanner message="Reconnect to add a place." />
            <PlacePicker
                {...picker}
                openAtLocal={toLocalText(times[0]!)}
                renderList={(list, places) => (
                    <HoursLoader places={places} times={times}>
                        {list}
                    </HoursLoader>
                )}
                renderRow={place => (
                    <FoundPlaceRow
                        place={place}

                        ticked={picker.tickedIds?.includes(place.id)}
                        onPress={() => picker.onPick(place)}
                    />
                )}
            />
        </>
    );
}
