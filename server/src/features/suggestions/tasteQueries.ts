import {firstNameOf, rankByVotes, type Tally} from '@sevenish/contract';
import {without} from 'es-toolkit';
import {Duration} from 'luxon';
import type {Context} from '../../platform/context';
import {jsonRows, runPrepared} from '../../platform/database/preparedReads';
import {blockExists} from '../friends';
import {wentToMeal} from '../plans';
import type {Taste, Tastes} from './taste';

/** Those whose tastes count. */
export interface Group {
    askerId: string;
    memberIds: string[];
    /** Only a crew that the asker is in. */
    crewId?: string;
}

interface History {
    listed: string[];
    members: {id: string; displayName: string; starsByPlace: Record<string, number> | null}[];
    plans: PastPlan[];
}

interface PastPlan {
    winnerId: string;
    /** Lately, and any of the group. */
    justWent: boolean;
    /** Only where another of the group was in the plan too. */
    ballot: {id: string; tally: Tally}[] | null;
}

// Only the latest count, so that a long history costs no more than a short one.
const LATEST = {listed: 100, ratings: 120, plans: 8};
const JUST_WENT = Duration.fromObject({weeks: 3});

// The plans are the asker's own: nobody learns where the others went without them.
const HISTORY = `select
    to_json(array(
        select restaurant_id from list_entries
        where list_id = (select crews.list_id from crews where id = :crewId) and restaurant_id is not null
        order by added_at desc limit ${LATEST.listed})) as listed,
    ${jsonRows(`
        select id, display_name as "displayName", (
            select json_object_agg(restaurant_id, stars) from (
                select restaurant_id, stars from ratings where user_id = users.id and not hidden
                order by updated_at desc limit :ratingsEach
            ) as latest
        ) as "starsByPlace"
        from users
        where id = any(:memberIds) and status = 'active' and not ${blockExists(':askerId', 'users.id')}`)} as members,
    ${jsonRows(`
        select winner_id as "winnerId",
            me.starts_at > :lately and exists (
                select from plan_voters as diner
                where diner.plan_id = plan.id and diner.user_id = any(:memberIds) and ${wentToMeal('diner')}
            ) as "justWent",
            case when array(select user_id from plan_voters where plan_id = plan.id) && :otherIds
            then ${jsonRows(`
                select restaurant_id as id, final_count -> 'tallies' -> restaurant_id::text as tally from plan_places
                where plan_id = plan.id and final_count -> 'tallies' -> restaurant_id::text is not null
                order by position`)} end as ballot
        from plan_voters as me join plans as plan on plan.id = me.plan_id
        where me.user_id = :askerId and me.starts_at < :startsAt
            and state = 'closed' and winner_id is not null and not hidden
        order by me.starts_at desc limit ${LATEST.plans}`)} as plans`;

const supportOf = ({yes, fine, no}: Tally): number => yes + fine - no;

function runnerUpOf({winnerId, ballot}: PastPlan): string | undefined {
    return rankByVotes(ballot ?? []).find(({id, tally}) => id !== winnerId && supportOf(tally) > 0)?.id;
}

/** What the group has made of places before a meal at that time, in one statement. Nobody's own lists are read. */
export async function readTastes(context: Context, group: Group, startsAt: string): Promise<Tastes> {
    const {askerId, crewId} = group;
    const otherIds = without(group.memberIds, askerId);
    const memberIds = [askerId, ...otherIds];
    const [history] = await runPrepared<History>(context, HISTORY, {
        askerId,
        otherIds,
        crewId,
        startsAt,
        memberIds,
        ratingsEach: Math.ceil(LATEST.ratings / memberIds.length),
        lately: new Date(Date.parse(startsAt) - JUST_WENT.toMillis()),
    });
    const {listed, members, plans} = history!;

    const tastes = new Map<string, Taste>();
    const note = (placeId: string, taste: Taste) =>
        tastes.set(placeId, Object.assign(tastes.get(placeId) ?? {}, taste));
    listed.forEach(placeId => note(placeId, {onCrewList: true}));
    for (const member of members) {
        const by = member.id === askerId ? 'You' : firstNameOf(member);
        for (const [placeId, stars] of Object.entries(member.starsByPlace ?? {})) {
            note(placeId, {ratings: [...(tastes.get(placeId)?.ratings ?? []), {by, stars}]});
        }
    }
    // Earliest first, so that a place's latest ballot is the one that counts.
    for (const plan of plans.toReversed()) {
        const runnerUpId = runnerUpOf(plan);
        plan.ballot?.forEach(({id, tally}) => note(id, {runnerUp: id === runnerUpId, votedDown: supportOf(tally) < 0}));
        note(plan.winnerId, {runnerUp: false, ...(plan.justWent && {justWent: true})});
    }
    return tastes;
}
