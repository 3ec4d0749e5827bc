import {GROUP_LIMITS, Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import {changeThreads, removeMembers} from '../threads/leavingQueries';
import {LAST_SEQ} from '../threads/membershipQueries';
import {lockThreads} from '../threads/threadQueries';

/** A person by their user id, or a guest by an id that the group's owner gives them. */
export interface GroupMember {
    id: string;
    guestName?: string | null;
}

interface NewGroup {
    id: string;
    title: string;
    /** Where its banners and pushes lead. */
    link: string;
    userIds: string[];
}

function requireRoom({people, guests}: {people: number; guests: number}): void {
    if (people > GROUP_LIMITS.people || guests > GROUP_LIMITS.guests) {
        const most = `${GROUP_LIMITS.people} people and ${GROUP_LIMITS.guests} guests`;
        throw new Refusal('CONFLICT', `A chat can have at most ${most}.`);
    }
}

const CREATE = `
    with thread as (
        insert into conversations (id, kind, title, link) values (:id, 'group', :title, :link) returning id
    )
    insert into conversation_members (conversation_id, member_id, role)
    select distinct id, unnest(:userIds ::uuid[]), 'user' from thread`;

export async function createGroup(trx: Knex, group: NewGroup): Promise<void> {
    const {rowCount} = await trx.raw<RawResult>(CREATE, {...group});
    requireRoom({people: rowCount, guests: 0});
}

const peopleIn = (changed: string) => `
    with changed as (${changed} returning id)
    select distinct member_id from conversation_members join changed on id = conversation_id where role = 'user'`;

const CHANGE = peopleIn(`
    update conversations set title = coalesce(:title, title), hidden = coalesce(:hidden, hidden)
    where id = any(:ids) and (title <> :title or hidden <> :hidden)`);

const DELETE = peopleIn(`delete from conversations where id = any(:ids) and kind = 'group'`);

/** Nobody reads a hidden group, or writes in it. */
export function changeGroup(
    trx: Knex,
    ids: string | string[],
    change: {title?: string; hidden?: boolean},
): Promise<void> {
    return changeThreads(trx, CHANGE, {ids: [ids].flat(), title: change.title ?? null, hidden: change.hidden ?? null});
}

export function deleteGroups(trx: Knex, ids: string[]): Promise<void> {
    return changeThreads(trx, DELETE, {ids});
}

const ADD = `
    with added as (
        insert into conversation_members (conversation_id, member_id, role, guest_name, since_seq)
        select thread.id, member.id, case when "guestName" is null then 'user' else 'guest' end, "guestName", ${LAST_SEQ}
        from conversations as thread, json_to_recordset(:members) as member(id uuid, "guestName" text)
        where thread.id = :id and kind = 'group'
        on conflict do nothing returning role
    )
    select count(*) filter (where role = 'user') as people, count(*) filter (where role = 'guest') as guests
    from (select role from added union all select role from conversation_members where conversation_id = :id) as everyone`;

/** New members can read only what is written from now on. Existing members are left unchanged. */
export async function addToGroup(trx: Knex, id: string, members: GroupMember[]): Promise<void> {
    await lockThreads(trx, [id]);
    const {rows} = await trx.raw<RawResult<{people: number; guests: number}>>(ADD, {
        id,
        members: JSON.stringify(members, ['id', 'guestName']),
    });
    requireRoom(rows[0]!);
}

/** Removed members can read nothing in the group. Their messages stay. */
export async function removeFromGroup(trx: Knex, id: string, memberIds: string[]): Promise<void> {
    await lockThreads(trx, [id]);
    await removeMembers(trx, [id], memberIds);
}
