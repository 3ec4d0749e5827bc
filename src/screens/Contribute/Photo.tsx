import type {Paging} from '@sevenish/contract';
import PhotoViewer from '../../components/photos/PhotoViewer';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ContributeRoutes} from '../../definitions/routes/Contribute';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';

type Props = ContributeRoutes['Contribute/Photo'];

export const options: ScreenOptions = {topBar: {hidden: true}, lightStatusBar: true};

export default function Photo({photoId, placeId}: Props) {
    const input: Paging & {id?: string} = placeId ? {id: placeId} : {};
    const query = usePagedQuery(placeId ? 'listPlacePhotos' : 'listMyPhotos', input);
    return <PhotoViewer query={query} firstId={photoId} />;
}
