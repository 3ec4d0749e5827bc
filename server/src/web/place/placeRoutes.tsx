import {
    countOf,
    formatRating,
    placePagePath,
    priceAndCuisines,
    UUID,
    whereaboutsOf,
    type Place,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {Router} from 'express';
import {getPlace, placeNotFound} from '../../features/places';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/html/Page';
import type {PreviewCard} from '../../platform/html/PreviewTags';
import {publicAddress} from '../../platform/http/addresses';
import {networkOf} from '../../platform/http/network';
import {withCurrentIds} from '../../platform/movedIds';
import {defineLimit} from '../../platform/rateLimit';
import {cardPicture} from '../cards/cardRoutes';
import {PlacePage} from './PlacePage';

export const PLACE_PAGES_AN_HOUR = 3000;

const THE_PUBLIC = {id: null};

const limitPlacePages = defineLimit({
    name: 'place page',
    times: PLACE_PAGES_AN_HOUR,
    perSeconds: 3600,
    message: 'Too many places were opened from here. Try again in a while.',
});

/** A card stays in a chat for good, so it doesn't say whether the place is open. */
function cardOf(context: Context, place: Place): PreviewCard {
    const {
        name,
        ratingAvg,
        ratingCount,
        address,
        cuisines,
        photos: [photo],
    } = place;
    const rating = ratingCount > 0 && `★ ${formatRating(ratingAvg)} (${countOf(ratingCount, 'rating')})`;
    const where = compact([address, whereaboutsOf(place)]).join(', ');
    return {
        title: name,
        description: compact([rating, ...priceAndCuisines(place), where]).join(' · '),
        url: publicAddress(context, placePagePath(place.id)),
        image: photo ? {url: publicAddress(context, photo.mediumUrl)} : cardPicture(context, cuisines[0] ?? 'place'),
    };
}

export function placeRoutes(context: Context): Router {
    return Router().get(placePagePath(':id'), async (request, response) => {
        const asked = String(request.params.id).toLowerCase();
        if (!UUID.test(asked)) {
            throw placeNotFound();
        }
        await limitPlacePages(context, networkOf(request));
        const place = await getPlace(context, THE_PUBLIC, withCurrentIds(context, {id: asked}));
        const now = context.clock.now();
        // What the page says of the hours can change only on the minute.
        response.setHeader('Cache-Control', `public, max-age=${59 - now.getUTCSeconds()}`);
        if (place.id !== asked) {
            return response.redirect(301, placePagePath(place.id));
        }
        response.locals.card = cardOf(context, place);
        sendPage(response, <PlacePage place={place} now={now} />);
    });
}
