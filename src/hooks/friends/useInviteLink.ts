import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

const INVITATION = 'Join me on Sevenish, and let’s pick a place to eat.';

/** The person's invite link: how often it was used, once that is known, and a way to the share sheet. */
export function useInviteLink(): {uses: number | undefined; share(): void} {
    const {api, platform, notices} = useServices();
    const {data: invite} = useApiQuery('getMyInvite');

    async function openShareSheet() {
        const {url} = invite ?? (await api.call('getMyInvite'));
        await platform.share.link({message: INVITATION, url});
    }

    return {
        uses: invite?.uses,
        share() {
            openShareSheet().catch(notices.toastError);
        },
    };
}
