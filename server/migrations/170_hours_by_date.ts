import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table restaurants
            add hours_rules jsonb not null default '[]',
            add happy_hours jsonb not null default '[]',
            add closed_for_good boolean not null default false;

        alter table search_rows
            add dated_hours jsonb,
            add holiday_country text,
            add happy_minutes int4multirange,
            add closed_for_good boolean not null default false;

        -- Not unique, or an owner's edit would wait for an import that is adding the same days.
        create table public_holidays (country text not null, day integer not null);
        create index on public_holidays (country, day);

        -- It knows no rule: places/hours/searchColumns.ts writes the layers, and dayCodes.ts the codes.
        create function is_open_by_date(layers jsonb, in_country text, local_minute integer, day_codes text)
        returns boolean language plpgsql stable as $$
        declare
            today integer := floor(local_minute / 1440.0);
            slot integer;
        begin
            for opening_day in reverse today .. today - 1 loop
                slot := (opening_day % 7 + 11) % 7 * 2880 + local_minute - opening_day * 1440;
                if (
                    select opens @> slot
                    from jsonb_to_recordset(layers)
                        as layer (days int4multirange, holiday integer, decides int4multirange, opens int4multirange)
                    where decides @> slot
                        and (days is null or days && (day_codes::int4multirange[])[opening_day])
                        and (holiday is null or (
                            select true from public_holidays where country = in_country and day = opening_day - holiday limit 1
                        ))
                    limit 1
                ) then
                    return true;
                end if;
            end loop;
            return false;
        end $$;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        drop function is_open_by_date;
        drop table public_holidays;
        alter table search_rows drop dated_hours, drop holiday_country, drop happy_minutes, drop closed_for_good;
        alter table restaurants drop hours_rules, drop happy_hours, drop closed_for_good;
    `);
}
