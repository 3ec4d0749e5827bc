import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../useServices';
import type {Upload} from './createPhotoService';

export function useUploads(wanted: (upload: Upload) => boolean): Upload[] {
    return useStore(
        useServices().photos.store,
        useShallow(({uploads}) => uploads.filter(wanted)),
    );
}
