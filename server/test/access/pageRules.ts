import {ACCOUNT_PAGES, photoPath} from '@sevenish/contract';
import type {Fixture} from '../fixture';
import {ROLES} from '../fixture/cast';

const STAFF = ['moderator', 'ana', 'rival'];
const MODERATOR = ['moderator'];
const OWNER = ['ana'];

/** For each path of the console, who may open it and post to it, and what its `:id` is. `:placeId` is Ana's venue. */
// prettier-ignore
export function consoleRules({cast: {ana}, photos, post, card, ...fixture}: Fixture): Record<string, [string[], string?]> {
    return {
        '/console':                                 [STAFF],
        '/console/sign-out':                        [STAFF],

        '/console/photos':                          [MODERATOR],
        '/console/photos/reviews/:id':              [MODERATOR, fixture.reviewId],
        '/console/photos/:id/medium.jpg':           [MODERATOR, photos.pending.id],
        '/console/photos/:id/full.jpg':             [MODERATOR, photos.pending.id],
        '/console/additions':                       [MODERATOR],
        '/console/additions/duplicates':            [MODERATOR],
        '/console/additions/:id':                   [MODERATOR, fixture.addition.id],
        '/console/edits':                           [MODERATOR],
        '/console/claims':                          [MODERATOR],
        '/console/reports':                         [MODERATOR],
        '/console/reports/decided':                 [MODERATOR],
        '/console/reports/:id/photo.jpg':           [MODERATOR, fixture.report.id],
        '/console/held':                            [MODERATOR],
        '/console/places':                          [MODERATOR],
        '/console/places/:id':                      [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/listing':              [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/owner':                [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/hours':                [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/ratings':              [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/photos':               [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/posts':                [MODERATOR, ana.premiumPlace.id],
        '/console/places/:id/merge':                [MODERATOR, ana.premiumPlace.id],
        '/console/accounts':                        [MODERATOR],
        '/console/accounts/:id':                    [MODERATOR, ana.id],
        '/console/areas':                           [MODERATOR],
        '/console/areas/new':                       [MODERATOR],
        '/console/areas/:id':                       [MODERATOR, ana.premiumPlace.areaId],
        '/console/areas/:id/delete':                [MODERATOR, ana.premiumPlace.areaId],
        '/console/sponsored':                       [MODERATOR],
        '/console/sponsored/new':                   [MODERATOR],
        '/console/sponsored/:id':                   [MODERATOR, card.id],
        '/console/sponsored/:id/delete':            [MODERATOR, card.id],
        '/console/log':                             [MODERATOR],

        '/console/my/:placeId':                     [OWNER],
        '/console/my/:placeId/details':             [OWNER],
        '/console/my/:placeId/hours':               [OWNER],
        '/console/my/:placeId/photos':              [OWNER],
        '/console/my/:placeId/photos/:id/delete':   [OWNER, photos.header.id],
        '/console/my/:placeId/edits':               [OWNER],
        '/console/my/:placeId/contact':             [OWNER],
        '/console/my/:placeId/links':               [OWNER],
        '/console/my/:placeId/posts':               [OWNER],
        '/console/my/:placeId/posts/new':           [OWNER],
        '/console/my/:placeId/posts/:id':           [OWNER, post.id],
        '/console/my/:placeId/posts/:id/dates':     [OWNER, post.id],
        '/console/my/:placeId/posts/:id/cancel':    [OWNER, post.id],
        '/console/my/:placeId/ratings':             [OWNER],
        '/console/my/:placeId/ratings/:id':         [OWNER, fixture.rating.id],
        '/console/my/:placeId/ratings/:id/delete':  [OWNER, fixture.rating.id],
        '/console/my/:placeId/survey':              [OWNER],
        '/console/my/:placeId/survey/end':          [OWNER],
        '/console/my/:placeId/survey/questions':    [OWNER],
        '/console/my/:placeId/inbox':               [OWNER],
        '/console/my/:placeId/inbox/blocked':       [OWNER],
        '/console/my/:placeId/inbox/:id':           [OWNER, fixture.enquiry.id],
        '/console/my/:placeId/inbox/:id/block':     [OWNER, fixture.enquiry.id],
        '/console/my/:placeId/inbox/:id/unblock':   [OWNER, fixture.enquiry.id],
        '/console/my/:placeId/inbox/:id/report':    [OWNER, fixture.enquiry.id],
    };
}

/** The pages and files outside the console, and who gets each. */
export function pageRules({cast, addition, photos, invite, guest}: Fixture): Record<string, string[]> {
    return {
        ...Object.fromEntries(Object.values(ACCOUNT_PAGES).map(path => [path, ROLES])),
        '/': ROLES,
        '/console/sign-in': ROLES,
        '/console/sign-in-again': ROLES,
        [`/invite/${invite.code}`]: ROLES,
        [`/p/${cast.ana.premiumPlace.id}`]: ROLES,
        [`/p/${addition.id}`]: [],
        '/open/people': ROLES,
        [`/member/${'0'.repeat(79)}`]: [],
        [`/unsubscribe/${'0'.repeat(79)}`]: [],
        [guest.path]: ROLES,
        [`${guest.path}/suggest`]: [],
        [`${guest.path}/safety`]: [],
        [`${guest.path}x`]: [],
        [`${guest.path}x/plan.ics`]: [],
        [photoPath(photos.approved.id, 'full')]: ROLES,
        [photoPath(photos.pending.id, 'full')]: ['ana'],
        [photoPath(photos.pending.id, 'thumbnail')]: ['ana'],
        [photoPath(photos.profile.id, 'medium')]: ['ana'],
    };
}
