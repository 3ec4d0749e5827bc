import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useUploads} from '../../hooks/photos/useUploads';
import {useServices} from '../../hooks/useServices';
import type {Upload} from '../../services/photos/createPhotoService';
import UploadRow from './UploadRow';

interface Props {
    only(upload: Upload): boolean;
    namesPlace?: boolean;
}

/** Photos that the server doesn't have yet. It watches the queue itself, so that progress redraws nothing else. */
export default function UploadList({only, namesPlace}: Props) {
    const {photos, notices} = useServices();
    const {confirm} = useDialogs();

    async function discard(upload: Upload) {
        if (
            await confirm({
                title: 'Discard this photo?',
                message: 'It hasn’t been uploaded.',
                confirmTitle: 'Discard',
                destructive: true,
            })
        ) {
            await photos.discard(upload).catch(notices.toastError);
        }
    }

    return useUploads(only).map(upload => (
        <UploadRow
            key={upload.clientId}
            upload={upload}
            namesPlace={namesPlace}
            onRetry={() => photos.retry(upload)}
            onDiscard={() => discard(upload)}
        />
    ));
}
