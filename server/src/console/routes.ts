import * as edits from './edits/pages';
import {home} from './home';
import {anyHours, ownHours} from './hours/pages';
import * as accounts from './moderating/accounts';
import * as additions from './moderating/additions';
import * as areas from './moderating/areas';
import * as claims from './moderating/claims';
import {logPage} from './moderating/logPage';
import * as merging from './moderating/merge';
import * as photos from './moderating/photos';
import * as content from './moderating/placeContent';
import * as places from './moderating/places';
import * as reports from './moderating/reports';
import * as cards from './moderating/sponsoredCards';
import * as guestReport from './owning/guestReport';
import * as headerPhotos from './owning/headerPhotos';
import * as inbox from './owning/inbox';
import {overview} from './owning/overview';
import {contact, details, links} from './owning/placeDetails';
import * as posts from './owning/posts';
import * as ratings from './owning/ratings';
import * as survey from './owning/survey';
import type {ConsoleRoute} from './requestContext';
import {signOut} from './signIn';

const MINE = '/console/my/:placeId';

/** Every route behind the sign-in, and who may use it. */
// prettier-ignore
export const consoleRoutes: ConsoleRoute[] = [
    {method: 'GET',  path: '/console',                            access: 'signedIn',  show: home},
    {method: 'POST', path: '/console/sign-out',                   access: 'signedIn',  show: home, act: signOut},

    {method: 'GET',  path: '/console/photos',                     access: 'moderator', show: photos.queue},
    {method: 'POST', path: '/console/photos',                     access: 'moderator', show: photos.queue, act: photos.decide},
    {method: 'GET',  path: '/console/photos/reviews/:id',         access: 'moderator', show: photos.review},
    {method: 'POST', path: '/console/photos/reviews/:id',         access: 'moderator', show: photos.review, act: photos.undo},
    {method: 'GET',  path: '/console/photos/:id/medium.jpg',      access: 'moderator', show: photos.file('medium')},
    {method: 'GET',  path: '/console/photos/:id/full.jpg',        access: 'moderator', show: photos.file('full')},
    {method: 'GET',  path: '/console/additions',                  access: 'moderator', show: additions.queue},
    {method: 'POST', path: '/console/additions',                  access: 'moderator', show: additions.queue, act: additions.decide},
    {method: 'GET',  path: '/console/additions/duplicates',       access: 'moderator', show: additions.duplicates},
    {method: 'POST', path: '/console/additions/duplicates',       access: 'moderator', show: additions.duplicates, act: additions.settle},
    {method: 'GET',  path: '/console/additions/:id',              access: 'moderator', show: additions.editor},
    {method: 'POST', path: '/console/additions/:id',              access: 'moderator', show: additions.editor, act: additions.correct},
    {method: 'GET',  path: '/console/edits',                      access: 'moderator', show: edits.queue},
    {method: 'POST', path: '/console/edits',                      access: 'moderator', show: edits.queue, act: edits.decide},
    {method: 'GET',  path: '/console/claims',                     access: 'moderator', show: claims.queue},
    {method: 'POST', path: '/console/claims',                     access: 'moderator', show: claims.queue, act: claims.decide},
    {method: 'GET',  path: '/console/reports',                    access: 'moderator', show: reports.queue},
    {method: 'POST', path: '/console/reports',                    access: 'moderator', show: reports.queue, act: reports.decide},
    {method: 'GET',  path: '/console/reports/decided',            access: 'moderator', show: reports.decided},
    {method: 'POST', path: '/console/reports/decided',            access: 'moderator', show: reports.decided, act: reports.decide},
    {method: 'GET',  path: '/console/reports/:id/photo.jpg',      access: 'moderator', show: reports.photo},
    {method: 'GET',  path: '/console/held',                       access: 'moderator', show: reports.held},
    {method: 'POST', path: '/console/held',                       access: 'moderator', show: reports.held, act: reports.decide},
    {method: 'GET',  path: '/console/places',                     access: 'moderator', show: places.finder},
    {method: 'GET',  path: '/console/places/:id',                 access: 'moderator', show: places.editor},
    {method: 'POST', path: '/console/places/:id',                 access: 'moderator', show: places.editor, act: places.saveDetails},
    {method: 'POST', path: '/console/places/:id/listing',         access: 'moderator', show: places.editor, act: places.saveStanding},
    {method: 'POST', path: '/console/places/:id/owner',           access: 'moderator', show: places.editor, act: places.unclaim},
    {method: 'GET',  path: '/console/places/:id/hours',           access: 'moderator', show: anyHours.editor},
    {method: 'POST', path: '/console/places/:id/hours',           access: 'moderator', show: anyHours.editor, act: anyHours.save},
    {method: 'GET',  path: '/console/places/:id/ratings',         access: 'moderator', show: content.ratings.list},
    {method: 'POST', path: '/console/places/:id/ratings',         access: 'moderator', show: content.ratings.list, act: content.ratings.decide},
    {method: 'GET',  path: '/console/places/:id/photos',          access: 'moderator', show: content.photos.list},
    {method: 'POST', path: '/console/places/:id/photos',          access: 'moderator', show: content.photos.list, act: content.photos.decide},
    {method: 'GET',  path: '/console/places/:id/posts',           access: 'moderator', show: content.posts.list},
    {method: 'POST', path: '/console/places/:id/posts',           access: 'moderator', show: content.posts.list, act: content.posts.decide},
    {method: 'GET',  path: '/console/places/:id/merge',           access: 'moderator', show: merging.page},
    {method: 'POST', path: '/console/places/:id/merge',           access: 'moderator', show: merging.page, act: merging.merge},
    {method: 'GET',  path: '/console/accounts',                   access: 'moderator', show: accounts.finder},
    {method: 'GET',  path: '/console/accounts/:id',               access: 'moderator', show: accounts.account},
    {method: 'POST', path: '/console/accounts/:id',               access: 'moderator', show: accounts.account, act: accounts.decide},
    {method: 'GET',  path: '/console/areas',                      access: 'moderator', show: areas.list},
    {method: 'GET',  path: '/console/areas/new',                  access: 'moderator', show: areas.editor},
    {method: 'POST', path: '/console/areas/new',                  access: 'moderator', show: areas.editor, act: areas.save},
    {method: 'GET',  path: '/console/areas/:id',                  access: 'moderator', show: areas.editor},
    {method: 'POST', path: '/console/areas/:id',                  access: 'moderator', show: areas.editor, act: areas.save},
    {method: 'POST', path: '/console/areas/:id/delete',           access: 'moderator', show: areas.editor, act: areas.remove},
    {method: 'GET',  path: '/console/sponsored',                  access: 'moderator', show: cards.list},
    {method: 'GET',  path: '/console/sponsored/new',              access: 'moderator', show: cards.editor},
    {method: 'POST', path: '/console/sponsored/new',              access: 'moderator', show: cards.editor, act: cards.save},
    {method: 'GET',  path: '/console/sponsored/:id',              access: 'moderator', show: cards.editor},
    {method: 'POST', path: '/console/sponsored/:id',              access: 'moderator', show: cards.editor, act: cards.save},
    {method: 'POST', path: '/console/sponsored/:id/delete',       access: 'moderator', show: cards.list, act: cards.remove},
    {method: 'GET',  path: '/console/log',                        access: 'moderator', show: logPage},

    {method: 'GET',  path: MINE,                       access: 'owner', show: overview},
    {method: 'GET',  path: `${MINE}/details`,          access: 'owner', show: details.editor},
    {method: 'POST', path: `${MINE}/details`,          access: 'owner', show: details.editor, act: details.save},
    {method: 'GET',  path: `${MINE}/hours`,            access: 'owner', show: ownHours.editor},
    {method: 'POST', path: `${MINE}/hours`,            access: 'owner', show: ownHours.editor, act: ownHours.save},
    {method: 'GET',  path: `${MINE}/photos`,           access: 'owner', perk: 'headerPhotos',   show: headerPhotos.gallery},
    {method: 'POST', path: `${MINE}/photos`,           access: 'owner', perk: 'headerPhotos',   show: headerPhotos.gallery, act: headerPhotos.add, upload: 'photo'},
    {method: 'POST', path: `${MINE}/photos/:id/delete`, access: 'owner', perk: 'headerPhotos',  show: headerPhotos.gallery, act: headerPhotos.remove},
    {method: 'GET',  path: `${MINE}/ratings`,          access: 'owner', show: ratings.list},
    {method: 'GET',  path: `${MINE}/ratings/:id`,      access: 'owner', show: ratings.editor},
    {method: 'POST', path: `${MINE}/ratings/:id`,      access: 'owner', show: ratings.editor, act: ratings.save},
    {method: 'POST', path: `${MINE}/ratings/:id/delete`, access: 'owner', show: ratings.list, act: ratings.remove},
    {method: 'GET',  path: `${MINE}/edits`,            access: 'owner', show: edits.ownQueue},
    {method: 'POST', path: `${MINE}/edits`,            access: 'owner', show: edits.ownQueue, act: edits.decideOwn},
    {method: 'GET',  path: `${MINE}/contact`,          access: 'owner', perk: 'contactDetails', show: contact.editor},
    {method: 'POST', path: `${MINE}/contact`,          access: 'owner', perk: 'contactDetails', show: contact.editor, act: contact.save},
    {method: 'GET',  path: `${MINE}/links`,            access: 'owner', perk: 'menu',           show: links.editor},
    {method: 'POST', path: `${MINE}/links`,            access: 'owner', perk: 'menu',           show: links.editor, act: links.save},
    {method: 'GET',  path: `${MINE}/posts`,            access: 'owner', perk: 'posts',          show: posts.list},
    {method: 'GET',  path: `${MINE}/posts/new`,        access: 'owner', perk: 'posts',          show: posts.editor},
    {method: 'POST', path: `${MINE}/posts/new`,        access: 'owner', perk: 'posts',          show: posts.editor, act: posts.save},
    {method: 'GET',  path: `${MINE}/posts/:id`,        access: 'owner', perk: 'posts',          show: posts.editor},
    {method: 'POST', path: `${MINE}/posts/:id`,        access: 'owner', perk: 'posts',          show: posts.editor, act: posts.save},
    {method: 'POST', path: `${MINE}/posts/:id/dates`,  access: 'owner', perk: 'posts',          show: posts.editor, act: posts.skip},
    {method: 'POST', path: `${MINE}/posts/:id/cancel`, access: 'owner', perk: 'posts',          show: posts.list, act: posts.cancel},
    {method: 'GET',  path: `${MINE}/survey`,           access: 'owner', perk: 'survey',         show: survey.totals},
    {method: 'POST', path: `${MINE}/survey/end`,       access: 'owner', perk: 'survey',         show: survey.totals, act: survey.end},
    {method: 'GET',  path: `${MINE}/survey/questions`, access: 'owner', perk: 'survey',         show: survey.editor},
    {method: 'POST', path: `${MINE}/survey/questions`, access: 'owner', perk: 'survey',         show: survey.editor, act: survey.save},
    {method: 'GET',  path: `${MINE}/inbox`,            access: 'owner', perk: 'messages',       show: inbox.list},
    {method: 'GET',  path: `${MINE}/inbox/blocked`,    access: 'owner', perk: 'messages',       show: inbox.blockedList},
    {method: 'GET',  path: `${MINE}/inbox/:id`,        access: 'owner', perk: 'messages',       show: inbox.thread},
    {method: 'POST', path: `${MINE}/inbox/:id`,        access: 'owner', perk: 'messages',       show: inbox.thread, act: inbox.reply},
    {method: 'POST', path: `${MINE}/inbox/:id/block`,  access: 'owner', perk: 'messages',       show: inbox.thread, act: inbox.block},
    {method: 'POST', path: `${MINE}/inbox/:id/unblock`, access: 'owner', perk: 'messages',      show: inbox.thread, act: inbox.unblock},
    {method: 'GET',  path: `${MINE}/inbox/:id/report`, access: 'owner', perk: 'messages',       show: guestReport.editor},
    {method: 'POST', path: `${MINE}/inbox/:id/report`, access: 'owner', perk: 'messages',       show: guestReport.editor, act: guestReport.send},
];
