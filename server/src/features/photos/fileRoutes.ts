import {id, PHOTO_SIZES, photoPath, Refusal} from '@sevenish/contract';
import {Router, type Request} from 'express';
import type {Context} from '../../platform/context';
import type {RawResult} from '../../platform/database/types';
import {authenticate} from '../accounts';
import {mediaKey} from './files';

// Short enough that a photo which is taken down soon leaves shared caches too.
const PUBLIC_FOR_A_DAY = 'public, max-age=86400';
const photoId = id().required();

async function viewerId(context: Context, {headers}: Request): Promise<string | undefined> {
    return headers.authorization && (await authenticate(context, headers.authorization)).id;
}

async function findForViewer(
    context: Context,
    request: Request,
): Promise<{key: string; isPublic: boolean} | undefined> {
    if (!photoId.isValidSync(request.params.id)) {
        return undefined;
    }
    const {rows} = await context.db
        .raw<RawResult<{key: string; uploaderId: string | null; isPublic: boolean}>>(
            `select key, uploader_id, state = 'approved'
            and (restaurant_id is not null or exists (select from users where photo_id = photos.id)) as is_public
         from photos where id = ?`,
            [request.params.id],
        )
        .options({name: 'photo file'});
    const [photo] = rows;
    return photo && (photo.isPublic || photo.uploaderId === (await viewerId(context, request))) ? photo : undefined;
}

/** To anyone but its uploader, a photo that is not approved looks like one that does not exist. */
export function fileRoutes(context: Context): Router {
    const router = Router();
    for (const size of PHOTO_SIZES) {
        router.get(photoPath(':id', size), async (request, response) => {
            const photo = await findForViewer(context, request);
            const bytes = photo && (await context.media.get(mediaKey(photo.key, size)));
            if (!bytes) {
                throw new Refusal('NOT_FOUND', 'This photo isn’t available.');
            }
            if (photo.isPublic) {
                response.setHeader('Cache-Control', PUBLIC_FOR_A_DAY);
            }
            response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin').type('jpeg').send(bytes);
        });
    }
    return router;
}
