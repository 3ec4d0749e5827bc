import {boxCenter, nearbyAreasBox, pickArea, type Box} from '@sevenish/contract';
import {keepPreviousData, skipToken} from '@tanstack/react-query';
import {DateTime} from 'luxon';
import {useApiQuery} from '../api/useApiQuery';
import {useMinute} from '../time/useMinute';

/** This minute on the clock of the area in the middle of a box, or on the phone's while no area is known. */
export function useAreaTime(box: Box | undefined): DateTime {
    const center = box && boxCenter(box);
    const {data} = useApiQuery('listAreas', center ? {bbox: nearbyAreasBox(center)} : skipToken, {
        staleTime: Infinity,
        placeholderData: keepPreviousData,
        meta: {persist: false},
    });
    const area = center && data && pickArea(data.items, center);
    return DateTime.fromJSDate(useMinute(), {zone: area?.timeZone});
}
