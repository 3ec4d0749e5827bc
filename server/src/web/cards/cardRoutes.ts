import {CUISINES, type Cuisine} from '@sevenish/contract';
import {once} from 'es-toolkit';
import {Router} from 'express';
import type {Context} from '../../platform/context';
import type {PreviewCard} from '../../platform/html/PreviewTags';
import {publicAddress} from '../../platform/http/addresses';
import {drawAppPicture, drawPlacePicture, PICTURE_SIZE} from './pictures';

const picturePath = (name: string) => `/static/cards/${name}.png`;

/** Each is drawn once in a process, when it is first asked for. */
const PICTURES = new Map<unknown, () => Promise<Buffer>>([
    ['app', once(drawAppPicture)],
    ['place', once(() => drawPlacePicture([]))],
    ...CUISINES.map(cuisine => [cuisine, once(() => drawPlacePicture([cuisine]))] as const),
]);

export function cardPicture(context: Context, name: 'app' | 'place' | Cuisine): PreviewCard['image'] {
    return {url: publicAddress(context, picturePath(name)), ...PICTURE_SIZE};
}

/** Says nothing about the plan, because chat apps may keep a preview and show it to everyone in the chat. */
export function planCard(context: Context): PreviewCard {
    return {
        title: 'You’re invited to a meal',
        description: 'Have your say on where and when. You need no app and no account.',
        image: cardPicture(context, 'app'),
    };
}

export function cardRoutes(): Router {
    return Router().get(picturePath(':name'), async (request, response, next) => {
        const picture = await PICTURES.get(request.params.name)?.();
        if (!picture) {
            return next();
        }
        response
            .setHeader('Cache-Control', 'public, max-age=86400')
            .setHeader('Cross-Origin-Resource-Policy', 'cross-origin')
            .type('png')
            .send(picture);
    });
}
