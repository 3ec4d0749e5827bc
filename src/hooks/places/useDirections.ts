import type {Point} from '@sevenish/contract';
import {useServices} from '../useServices';

/** Hands a place to the phone's maps app. */
export function useDirections(): (place: Point & {name: string}) => void {
    const {platform, notices} = useServices();
    return ({name, lat, lng}) => {
        platform.links.openDirections({name, lat, lng}).catch(() => notices.toast('This phone has no maps app.'));
    };
}
