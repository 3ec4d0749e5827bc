import {randomUUID} from 'node:crypto';
import type {Fixture} from '../fixture';
import {ROLES, SIGNED_IN} from '../fixture/cast';
import {CLAIM, NEW_PLACE, SECRETS} from '../fixture/things';
import {ONBOARDING} from '../people';
import {everyDay, TOWN, TOWN_CENTER} from '../places';
import {planOf} from '../plans';
import {needsRules} from './needsRules';
import {suggestionRules} from './suggestionRules';
import {listRules} from './listRules';
import {crewRules} from './crewRules';

const ANA = ['ana'];
const ANA_AND_FRIEND = ['ana', 'friend'];
const IN_GROUP = ['ana', 'friend', 'blocked', 'moderator'];
const allBut = (...roles: string[]) => SIGNED_IN.filter(role => !roles.includes(role));

/** An input, who succeeds with it, and any secrets that it gives away. Everybody else must be refused. */
export type Rule = [allowed: string[], input?: object, shared?: string[]];

// prettier-ignore
export function endpointRules(fixture: Fixture): Record<string, Rule[]> {
    const {ana, friend, blocked, stranger} = fixture.cast;
    const {places, addition, jpeg, photos, thread, enquiry, incoming, outgoing, plan} = fixture;
    const [premiumPlace, atVenue] = [{id: ana.premiumPlace.id}, {restaurantId: ana.premiumPlace.id}];
    const [unlisted, atUnlisted] = [{id: addition.id}, {restaurantId: addition.id}];
    const onBallot = {id: plan.id, restaurantId: places[0].id};
    const {left, removed, blockeds, blockedsLink} = fixture.formerPlans;
    const afterLeaving = (input = {}) => [[ANA, {...left, ...input}], [ANA, {...removed, ...input}], [['blocked'], {...blockeds, ...input}]];
    const request = {...plan, userId: fixture.cast.neighbour.id};
    const invite = {code: fixture.invite.code};
    const {group} = fixture;
    const clientId = randomUUID();
    const report = (targetType, targetId) => ({targetType, targetId, reason: 'spam', note: 'Telltale note'});
    const rating = {stars: 3, text: 'Telltale opinion'};
    const claim = {...CLAIM, businessEmail: 'desk@sevenish.test'};
    const filters = {openNow: true, openAt: '2027-01-16T01:00:00Z', minRating: 3, price: [2], cuisine: ['pizza'], amenities: ['wifi']};
    const aboutPlace = (input = {}) => [[SIGNED_IN, {...premiumPlace, ...input}], [[], {...unlisted, ...input}]];
    const inThread = (input = {}) => [[ANA_AND_FRIEND, {id: thread.id, ...input}], [[], {id: enquiry.id, ...input}], [IN_GROUP, {id: group.id, ...input}]];
    const aboutGroupGuest = [[IN_GROUP, {id: group.id, guestId: group.guestId}], [[], {id: group.id, guestId: friend.id}]];

    return {
        ...crewRules(fixture),
        checkHealth:          [[ROLES]],
        describeService:      [[ROLES]],
        startSession:         [[ROLES, {idToken: fixture.idToken, ...ONBOARDING}]],
        refreshSession:       [[ROLES, {refreshToken: fixture.refreshToken, attemptId: clientId}]],
        endSession:           [[SIGNED_IN]],
        getAccount:           [[SIGNED_IN]],
        updateAccount:        [[SIGNED_IN, {displayName: 'Sam', homeAreaName: TOWN.name}]],
        deleteAccount:        [[SIGNED_IN]],
        checkDeletion:        [[ROLES, {accessToken: fixture.idToken}]],
        exportAccount:        [[SIGNED_IN]],
        setPushToken:         [[SIGNED_IN, {token: 'Telltale-token', platform: 'ios'}]],
        listNotices:          [[SIGNED_IN], [SIGNED_IN, {unseen: true}]],
        markNoticesSeen:      [[SIGNED_IN, {ids: [clientId]}]],
        getMailSettings:      [[SIGNED_IN]],
        updateMailSettings:   [[SIGNED_IN, {invitations: false, outcomes: true, unread: false}]],

        listAreas:            [[SIGNED_IN], [SIGNED_IN, {bbox: TOWN.bbox}]],
        searchRestaurants:    [[SIGNED_IN, {bbox: TOWN.bbox}], [SIGNED_IN, {bbox: TOWN.bbox, q: 'Telltale', ...filters}]],
        getRestaurant:        [[SIGNED_IN, premiumPlace], [ANA, unlisted]],
        addRestaurant:        [[SIGNED_IN, {...NEW_PLACE, name: 'Telltale Grill', hours: everyDay('09:00', '17:00')}]],
        suggestAddresses:     [[SIGNED_IN, {q: 'Telltale', bbox: TOWN.bbox}]],
        matchPlaces:          [[SIGNED_IN, {area: TOWN.name, items: [{name: addition.name}, {name: 'Telltale', address: '1 Telltale Street', bbox: TOWN.bbox}]}]],
        listNamesakes:        [[SIGNED_IN, {name: 'Zest', ...TOWN_CENTER}], [SIGNED_IN, {...NEW_PLACE, name: addition.name}]],
        listMyAdditions:      [[SIGNED_IN]],
        suggestEdit:          aboutPlace({...NEW_PLACE, name: 'Telltale Grill', hours: everyDay('09:00', '17:00'), amenities: ['wifi'], lacks: ['cash'], closure: 'temporary', note: 'Telltale sign'}),
        listMyEdits:          [[SIGNED_IN]],
        getMyStats:           [[SIGNED_IN]],
        claimRestaurant:      [[SIGNED_IN, {...places[0], ...claim}], [[], {...premiumPlace, ...claim}], [[], {...unlisted, ...claim}]],
        getClaimStanding:     aboutPlace(),
        getSurvey:            aboutPlace(),
        answerSurvey:         aboutPlace({surveyId: fixture.survey.id, answers: [0, 1, 0]}),
        rateRestaurant:       aboutPlace(rating),
        removeRating:         [[SIGNED_IN, premiumPlace]],
        getRatingSummary:     aboutPlace(),
        listRatings:          aboutPlace(),
        savePlace:            [[SIGNED_IN, atVenue], [[], atUnlisted]],
        unsavePlace:          [[SIGNED_IN, {restaurantId: places[0].id}]],
        listSavedPlaces:      [[SIGNED_IN]],
        ...listRules(fixture),

        uploadPhoto:          [[SIGNED_IN, {...atVenue, clientId, photo: jpeg}], [[], {...atUnlisted, photo: jpeg}]],
        uploadProfilePhoto:   [[SIGNED_IN, {clientId, photo: jpeg}]],
        getProfilePhoto:      [[SIGNED_IN]],
        removeProfilePhoto:   [[SIGNED_IN]],
        discardUnusedProfilePhotos: [[SIGNED_IN]],
        listPlacePhotos:      aboutPlace(),
        listMyPhotos:         [[SIGNED_IN]],
        removePhoto:          [[ANA, {id: photos.approved.id}], [ANA, {id: photos.pending.id}]],
        sendReport:           [
            [allBut('ana'), report('photo', photos.approved.id)],
            [[], report('photo', photos.pending.id)],
            [['friend'], report('message', thread.messageId)],
            [['ana'], report('message', fixture.enquiry.messageId)],
            [['friend'], report('message', group.messageIds.ana)],
            [['friend'], report('message', group.messageIds.blocked)],
            [['ana', 'friend', 'blocked'], report('message', group.messageIds.guest)],
            [['friend'], report('plan', plan.id)],
            [allBut('ana'), report('user', ana.id)],
            [['friend'], report('list', fixture.lists.shared.id)],
            [[], report('list', fixture.lists.own.id)],
            [['friend'], report('note', fixture.lists.entryId)],
            [allBut('ana'), report('post', fixture.post.id)],
            [SIGNED_IN, report('ad', fixture.card.id)],
            [SIGNED_IN, report('place', places[0].id)],
        ],

        listFriends:          [[SIGNED_IN]],
        removeFriend:         [[SIGNED_IN, {userId: friend.id}]],
        listFriendRequests:   [[SIGNED_IN]],
        // A refusal would tell the blocked person of the block.
        sendFriendRequest:    [[allBut('ana', 'friend'), {email: ana.email}]],
        answerInvitation:     [[allBut('ana', 'friend'), invite]],
        acceptFriendRequest:  [[ANA, incoming], [[], outgoing]],
        declineFriendRequest: [[ANA, incoming], [[], outgoing]],
        cancelFriendRequest:  [[ANA, outgoing], [[], incoming]],
        getMyInvite:          [[SIGNED_IN]],
        getInvitation:        [[SIGNED_IN, invite]],
        getInviter:           [[ROLES, invite]],
        listBlocks:           [[SIGNED_IN]],
        blockPerson:          [[allBut('friend'), {userId: friend.id}]],
        unblockPerson:        [[SIGNED_IN, {userId: blocked.id}]],
        blockVenue:           [[SIGNED_IN, atVenue], [[], atUnlisted]],
        unblockVenue:         [[SIGNED_IN, atVenue]],

        listConversations:    [[SIGNED_IN]],
        startConversation:    [[ANA, {userId: friend.id}], [[], {userId: stranger.id}], [SIGNED_IN, atVenue]],
        getConversation:      inThread(),
        listMessages:         [...inThread(), [ANA_AND_FRIEND, plan], ...afterLeaving()],
        markConversationRead: inThread({seq: 2}),
        muteConversation:     inThread(),
        unmuteConversation:   inThread(),
        getGroupMembers:      [[IN_GROUP, {id: group.id}], [[], {id: thread.id}]],
        blockGroupGuest:      aboutGroupGuest,
        unblockGroupGuest:    aboutGroupGuest,
        createSocketTicket:   [[SIGNED_IN]],

        listHappening:        [[SIGNED_IN, {area: TOWN.name, from: '2027-01-15', to: '2027-01-22'}]],
        getHappeningOverview: [[SIGNED_IN, {area: TOWN.name}]],
        listComingPosts:      aboutPlace(),
        getPostSchedule:      [[SIGNED_IN, {id: fixture.post.id}]],
        followPost:           [[SIGNED_IN, {id: fixture.post.id, starts: []}]],

        getPlanCandidates:    [[SIGNED_IN, {date: '2027-01-15', time: '19:00', restaurantIds: [premiumPlace.id, addition.id], withSaved: true}]],
        createPlan:           [
            [ANA, planOf(fixture.server, places, [friend], {clientId})],
            [['friend'], planOf(fixture.server, places, [ana])],
            [[], planOf(fixture.server, [premiumPlace, unlisted], [friend])],
        ],
        ...needsRules(fixture),
        ...suggestionRules(fixture),
        listPlans:            [[SIGNED_IN], [SIGNED_IN, {past: true, crewId: plan.id}]],
        getPlan:              [[ANA_AND_FRIEND, plan], ...afterLeaving()],
        updatePlan:           [[ANA, {...plan, title: 'Telltale supper', note: 'Telltale booking'}]],
        removePlanMember:     [[ANA, {...plan, userId: friend.id}], [[], {...plan, userId: ana.id}]],
        setPlanAvailability:  [[ANA_AND_FRIEND, {...plan, times: []}], ...afterLeaving({times: []})],
        setPlanRsvp:          [[ANA_AND_FRIEND, {...plan, answer: 'going', extra: 1}], ...afterLeaving({answer: 'going'})],
        nudgePlan:            [[ANA, plan]],
        inviteToPlan:         [[ANA, {...plan, friendIds: [friend.id]}], [[], {...plan, friendIds: [blocked.id]}]],
        voteInPlan:           [[ANA_AND_FRIEND, {...onBallot, vote: 'yes'}], ...afterLeaving({restaurantId: places[0].id, vote: 'yes'})],
        suggestPlanPlace:     [[ANA_AND_FRIEND, {...plan, ...atVenue}], [[], {...plan, ...atUnlisted}]],
        removePlanPlace:      [[ANA, onBallot]],
        closePlan:            [[ANA, plan]],
        pickPlanWinner:       [[ANA, {...onBallot, ...fixture.closedPlan}]],
        cancelPlan:           [[ANA, plan]],
        leavePlan:            [[['friend'], plan]],
        openGuestLink:        [[ANA, plan]],
        revokeGuestLink:      [[ANA, plan]],
        removePlanGuest:      [[ANA, {...plan, guestId: fixture.guest.id}]],
        admitPlanGuest:       [[ANA, {...plan, guestId: fixture.guest.id}]],
        getPlanLink:          [[SIGNED_IN, fixture.guest.link, [SECRETS.plan.text]], [[], {token: 'x'.repeat(32)}]],
        // As with a friend request, only the blocker is refused.
        askToJoinPlan:        [[SIGNED_IN, fixture.guest.link, [SECRETS.plan.text]], [allBut('ana'), blockedsLink]],
        acceptPlanRequest:    [[ANA, {...request, guestId: fixture.guest.id}], [[], {...plan, userId: stranger.id}]],
        declinePlanRequest:   [[ANA, request]],
    };
}

export function frameRules({thread, enquiry, group, addition, places}: Fixture): Record<string, Rule[]> {
    const message = {clientId: 'first', conversationId: thread.id, body: 'Telltale text', placeId: places[0].id};
    return {
        ping: [[SIGNED_IN, {}]],
        message: [
            [ANA_AND_FRIEND, message],
            [IN_GROUP, {...message, conversationId: group.id}],
            [[], {...message, conversationId: enquiry.id, senderRole: 'venue'}],
            [[], {...message, placeId: addition.id}],
        ],
    };
}
