import {useMutation} from '@tanstack/react-query';
import {MEGABYTE, TAKEOUT_LIMITS, tooLarge, Unreadable, type Takeout} from '../../entities/takeout';
import {readFiles} from '../../factories/takeout/readFiles';
import {useServices} from '../useServices';

const NOT_OPENED = 'That file couldn’t be opened. Download it to this phone, then try again.';

export function useTakeoutFiles(onRead: (takeout: Takeout) => void) {
    const {platform} = useServices();
    const {mutate, isPending, error} = useMutation({
        async mutationFn() {
            const picked = await platform.pickFiles(TAKEOUT_LIMITS.fileMegabytes * MEGABYTE);
            if (picked.status === 'tooLarge') {
                throw tooLarge('That is', TAKEOUT_LIMITS.fileMegabytes);
            }
            if (picked.status === 'picked') {
                onRead(readFiles(picked.files));
            }
        },
    });
    return {
        choose: () => mutate(),
        reading: isPending,
        failure: error && (error instanceof Unreadable ? error.message : NOT_OPENED),
    };
}
