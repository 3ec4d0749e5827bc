import type {Photo, PhotoRejection} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface PhotoRow extends Pick<
    Photo,
    'id' | 'source' | 'state' | 'width' | 'height' | 'placeholder' | 'createdAt'
> {
    restaurantId: string | null;
    uploaderId: string | null;
    clientId: string | null;
    key: string;
    rejectionReason: PhotoRejection | null;
    approvedAt: string | null;
    reviewId: string | null;
}

declare module 'knex/types/tables' {
    interface Tables {
        photos: Table<PhotoRow>;
    }
}
