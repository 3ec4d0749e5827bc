import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table plans
            add note text check (char_length(note) between 1 and 200),
            add time_zone text,
            add times jsonb check (jsonb_array_length(times) between 1 and 6),
            -- The counts as they were when voting closed. They name nobody, so they outlast the voters.
            add final_count jsonb,
            add revision integer not null default 0,
            -- A plan with one place has its winner while the time is still voted on.
            drop constraint plans_check1,
            add constraint plans_winner_check check (winner_id is null or state <> 'cancelled');

        update plans set
            time_zone = coalesce((
                select time_zone from plan_places join restaurants on restaurants.id = restaurant_id
                where plan_id = plans.id order by position limit 1
            ), 'UTC'),
            times = jsonb_build_array(jsonb_build_object(
                'startsAt', to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
                'utcOffset', utc_offset
            )),
            final_count = case when state <> 'open' then jsonb_build_object(
                'voterCount', (select count(*) from plan_voters where plan_id = plans.id),
                'votedCount', (select count(distinct voter_id) from plan_votes where plan_id = plans.id),
                'suited', cast('{}' as jsonb),
                'tallies', (
                    select coalesce(jsonb_object_agg(restaurant_id, tally), '{}') from (
                        select restaurant_id, jsonb_build_object(
                            'yes', count(*) filter (where vote = 'yes'),
                            'fine', count(*) filter (where vote = 'fine'),
                            'no', count(*) filter (where vote = 'no')
                        ) as tally
                        from plan_votes where plan_id = plans.id group by restaurant_id
                    ) as place
                )
            ) end;
        alter table plans alter time_zone set not null, alter times set not null;

        alter table plan_voters
            add availability jsonb not null default '{}',
            add rsvp jsonb,
            add nudged_about text check (nudged_about in ('vote', 'rsvp')),
            -- The browser in which this member first answered, as a guest.
            add former_guest_key text;

        -- What the plan was last told is wrong with the place.
        alter table plan_places add trouble text check (trouble in ('closed', 'unlisted'));

        create table plan_requests (
            plan_id uuid not null references plans on delete cascade,
            user_id uuid not null references users on delete cascade,
            position bigint generated always as identity,
            guest_id uuid references plan_voters on delete set null,
            declined boolean not null default false,
            primary key (plan_id, user_id)
        );
        create index on plan_requests (user_id);
        create index on plan_requests (guest_id);

        insert into conversations (id, kind, title, link, hidden)
        select id, 'group', title, 'sevenish://plan/' || id || '#chat', hidden from plans;
        insert into conversation_members (conversation_id, member_id, role)
        select plan_id, user_id, 'user' from plan_voters where user_id is not null;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        delete from conversations where id in (select id from plans);
        drop table plan_requests;
        alter table plan_places drop trouble;
        alter table plan_voters drop availability, drop rsvp, drop nudged_about, drop former_guest_key;
        update plans set winner_id = null where state = 'open';
        alter table plans drop note, drop time_zone, drop times, drop final_count, drop revision,
            drop constraint plans_winner_check,
            add constraint plans_check1 check (winner_id is null or state = 'closed');
    `);
}
