import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';

/** The locate button's action: finds the person, or offers a way to turn location on. */
export function useLocateMe(onFound: () => void): () => Promise<void> {
    const {location, preferences, notices} = useServices();
    const {confirm} = useDialogs();
    const message = 'It finds places near you and shows how far they are. Your exact position stays on this phone.';

    return async () => {
        if (!preferences.getState().usesLocation) {
            const usesLocation = await confirm({title: 'Use your location?', message, confirmTitle: 'Turn on'});
            preferences.setState({usesLocation});
        }
        const {status} = await location.locate();
        if (status === 'found') {
            onFound();
        } else if (status === 'unavailable') {
            notices.toast('Your phone couldn’t find where you are. Check that its location is on.');
        } else if (
            status === 'denied' &&
            (await confirm({title: 'Allow location in Settings', message, confirmTitle: 'Open Settings'}))
        ) {
            await location.openPhoneSettings().catch(notices.toastError);
        }
    };
}
