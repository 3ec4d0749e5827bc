import {fromFacts, type NewPlace} from '@sevenish/contract';
import {submitPlace} from '../../../server/src/features/additions/additionService';
import {claimPlace} from '../../../server/src/features/claims/claimService';
import {decideEdit} from '../../../server/src/features/edits/reviewService';
import {suggestEdit} from '../../../server/src/features/edits/suggestionService';
import {uploadProfilePhoto} from '../../../server/src/features/photos/profilePhotoService';
import {uploadPhoto} from '../../../server/src/features/photos/sharingService';
import {ratePlace} from '../../../server/src/features/ratings/ratingService';
import {sendReport} from '../../../server/src/features/reports/reportService';
import type {Demo} from '../Demo';
import {HOURS} from '../kitchens';
import {DEMO_MODERATOR} from '../logins';
import {drawPicture} from '../pictures';
import {sharePhoto} from './photos';

const neighbour = ({cast}: Demo, index: number) => cast.neighbours.at(-1 - index)!;

async function seedPendingPhotos(demo: Demo): Promise<void> {
    const {context, known} = demo;
    for (const [index, place] of Object.values(known).entries()) {
        await sharePhoto(context, neighbour(demo, index), place, index + 1);
    }
    await uploadPhoto(
        context,
        neighbour(demo, 0),
        {restaurantId: known.corner.id},
        await drawPicture('watch', 'navy', 'money-bag'),
    );
    await uploadProfilePhoto(context, neighbour(demo, 1), {}, await drawPicture('cat-face', 'rose'));
}

async function seedAddedPlaces(demo: Demo): Promise<void> {
    const {context, cast, known} = demo;
    const {lat, lng} = known.casaColibri;
    const cart: NewPlace = {
        name: 'Dumpling Cart',
        address: '88 Wharf St',
        lat: lat + 0.004,
        lng,
        cuisines: ['dim_sum'],
        priceLevel: 1,
        amenities: ['outdoor_seating'],
        hours: [1, 2, 3, 4, 5].map(weekday => ({weekday, opens: '11:00', closes: '15:00'})),
    };
    const twin: NewPlace = {
        name: 'Casa Colibri',
        address: '264 Market St',
        lat: lat + 0.0002,
        lng,
        cuisines: ['mexican'],
        priceLevel: 1,
    };
    await submitPlace(context, cast.alex, cart);
    await submitPlace(context, neighbour(demo, 2), twin);
}

async function seedEdits(demo: Demo): Promise<void> {
    const {context, cast, known} = demo;
    const {id: editId} = await suggestEdit(context, cast.alex, {
        id: known.corner.id,
        ...fromFacts(['wifi', ...known.corner.facts]),
    });
    await decideEdit(context, DEMO_MODERATOR, {editId, state: 'approved'});
    await suggestEdit(context, cast.alex, {
        id: known.cedarHouse.id,
        hours: HOURS.dinner,
        note: 'New hours on the door.',
    });
    await suggestEdit(context, neighbour(demo, 9), {
        id: known.nightOwl.id,
        priceLevel: 1,
        ...fromFacts(['dog_friendly', ...known.nightOwl.facts]),
    });
}

async function seedClaim(demo: Demo): Promise<void> {
    const {id} = demo.places.find(place => place.tier === 'none' && place !== demo.known.corner)!;
    const claimant = neighbour(demo, 3);
    await claimPlace(demo.context, claimant, {
        id,
        name: claimant.displayName,
        role: 'General manager',
        businessEmail: 'office@restaurant.example',
    });
}

async function seedReports(demo: Demo): Promise<void> {
    const {context, known} = demo;
    const {id} = known.cedarHouse;
    const advert = await ratePlace(context, neighbour(demo, 0), {
        id,
        stars: 1,
        text: 'Designer watches 90% off at watches.example',
    });
    for (const index of [4, 5, 6]) {
        await sendReport(context, neighbour(demo, index), {
            targetType: 'rating',
            targetId: advert.mine!.id,
            reason: 'spam',
        });
    }
    const note = 'The sign on the door says they now close at 9.';
    await sendReport(context, neighbour(demo, 7), {
        targetType: 'place',
        targetId: known.corner.id,
        reason: 'wrong',
        note,
    });
    await ratePlace(context, neighbour(demo, 8), {
        id: known.nightOwl.id,
        stars: 5,
        text: 'Holy shit, that broth.',
    });
}

/** Something in each of the console's queues. */
export async function seedModeratorsWork(demo: Demo): Promise<void> {
    for (const seed of [seedPendingPhotos, seedAddedPlaces, seedEdits, seedClaim, seedReports]) {
        await seed(demo);
    }
}
