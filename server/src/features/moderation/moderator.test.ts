import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPerson, MODERATOR} from '../../../test/people';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {statementsDuring} from '../../../test/statements';
import {decideSuspension, findAccounts, getAnyAccount} from '../accounts/profile/suspensionService';
import {
    approveAddition,
    getPendingPlace,
    listDuplicates,
    listPendingPlaces,
    rejectAddition,
    settleDuplicate,
} from '../additions/reviewService';
import {addArea, editArea, removeArea} from '../areas/areaService';
import {removeOwner} from '../claims/ownerRemovalService';
import {decideClaim, listPendingClaims} from '../claims/reviewService';
import {
    getSponsoredCard,
    listSponsoredCards,
    removeSponsoredCard,
    saveSponsoredCard,
} from '../happening/sponsored/sponsoredCardService';
import {getLastShownProfilePhoto} from '../photos/profilePhotoService';
import {
    latestOwnReview,
    listPendingPhotos,
    listReviewedPhotos,
    readAnyPhoto,
    reviewPhotos,
    undoPhotoReview,
} from '../photos/reviewService';
import {findPlaces} from '../places/editing/finderService';
import {editAnyPlace, getAnyPlace} from '../places/editing/moderatorService';
import {editOwnPlace} from '../places/editing/ownerService';
import {findContent, setContentHidden} from '../reports/contentService';
import {decideReports, hideReportedPhoto} from '../reports/decisionService';
import {listDecidedReports, listOpenReports, readReportedPhoto} from '../reports/queueService';
import {countWaiting} from '../stats/queueCountService';
import {readLog} from './logService';

const server = await startTestServer();
const {context, db} = server;
after(server.stop);

const SERVICES = [
    addArea,
    approveAddition,
    countWaiting,
    decideClaim,
    decideReports,
    decideSuspension,
    editAnyPlace,
    editArea,
    findAccounts,
    findContent,
    findPlaces,
    getAnyAccount,
    getAnyPlace,
    getLastShownProfilePhoto,
    getPendingPlace,
    getSponsoredCard,
    hideReportedPhoto,
    latestOwnReview,
    listDecidedReports,
    listDuplicates,
    listOpenReports,
    listPendingClaims,
    listPendingPhotos,
    listPendingPlaces,
    listReviewedPhotos,
    listSponsoredCards,
    readAnyPhoto,
    readLog,
    readReportedPhoto,
    rejectAddition,
    removeArea,
    removeOwner,
    removeSponsoredCard,
    reviewPhotos,
    saveSponsoredCard,
    setContentHidden,
    settleDuplicate,
    undoPhotoReview,
];

test('each of the moderators’ services refuses anyone else before it reads anything', async () => {
    for (const service of SERVICES) {
        const refuse = () =>
            assert.rejects(service(context, {...MODERATOR, moderates: false}, {}), {code: 'FORBIDDEN'}, service.name);
        assert.deepEqual(await statementsDuring(refuse), [], service.name);
    }
});

test('a service logs its own change, and nothing when it refuses or changes nothing', async () => {
    const place = await addPlace(server);
    await editAnyPlace(context, MODERATOR, place.id, {changes: {name: 'Luna', priceLevel: 2}});
    await editAnyPlace(context, MODERATOR, place.id, {changes: {name: 'Luna'}});
    await assert.rejects(removeArea(context, MODERATOR, place.areaId), {code: 'CONFLICT'});
    assert.deepEqual(await db('moderationLog').select('moderatorEmail', 'action', 'detail', 'restaurantId'), [
        {
            moderatorEmail: MODERATOR.email,
            action: 'Edited a place',
            detail: 'Changed name, price level',
            restaurantId: place.id,
        },
    ]);
});

test('an owner’s edit is checked by the service: the place, the fields and the tier', async () => {
    const [owner, stranger] = [await addPerson(server), await addPerson(server)];
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'free'});
    const edit = (actor, changes) => editOwnPlace(context, actor, place.id, {changes});
    await assert.rejects(edit(stranger, {name: 'Mine'}), {code: 'FORBIDDEN'});
    await assert.rejects(edit(owner, {tier: 'premium'}), {code: 'FORBIDDEN'});
    await assert.rejects(edit(owner, {contactPhone: '555 0100'}), {code: 'TIER_REQUIRED'});
    assert.deepEqual(await db('restaurants').where({id: place.id}).first(), place);
});
