import {id, instant, type Page, type Paging, type Photo} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {namedPhotos, readPhotoPage} from './photoQueries';

/** What waits for a moderator, oldest first. `readPhotoFile` gives the pictures, which their addresses would refuse. */
export function listPendingPhotos(context: Context, paging: Paging): Promise<Page<Photo>> {
    return readPhotoPage(
        context,
        namedPhotos(context.db).where('p.state', 'pending'),
        {direction: 'asc', columns: {'p.createdAt': instant(), 'p.id': id()}},
        paging,
    );
}
