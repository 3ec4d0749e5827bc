import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {Upload} from '../../services/photos/createPhotoService';
import {useServices} from '../useServices';

export function useUploads(wanted: (upload: Upload) => boolean): Upload[] {
    return useStore(
        useServices().photos.store,
        useShallow(({uploads}) => uploads.filter(wanted)),
    );
}
