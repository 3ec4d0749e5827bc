import type {Point} from '@sevenish/contract';
import {useServices} from '../useServices';

function useMapsApp(action: 'openDirections' | 'lookUp'): (place: Point & {name: string}) => void {
    const {platform, notices} = useServices();
    return ({name, lat, lng}) => {
        platform.links[action]({name, lat, lng}).catch(() => notices.toast('This phone has no maps app.'));
    };
}

/** Starts navigation to a place in the phone's maps app. */
export const useDirections = () => useMapsApp('openDirections');

/** Searches the phone's maps app for a place, where its own listing may say what ours doesn't. */
export const useMapsLookUp = () => useMapsApp('lookUp');
