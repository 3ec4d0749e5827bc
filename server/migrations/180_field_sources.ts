import type {Knex} from 'knex';

// Each now has a source of its own. Which of them a person changed was not recorded.
const AMENITIES = `{vegetarian,vegan,gluten_free,halal,kosher,step_free,outdoor_seating,good_for_groups,reservations,
    takeaway,delivery,alcohol,wifi,kid_friendly,dog_friendly,live_music}`;

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        alter table restaurants add field_sources jsonb not null default '{}';

        -- What went with a former owner was erased by nobody, so an import may fill it.
        update restaurants set edited_fields = array(
            select unnest(edited_fields) except select unnest('{contactPhone,socials,menuUrl,cameraStreamUrl}'::text[])
        )
        where owner_user_id is null and contact_phone is null and 'ownerUserId' = any(edited_fields);

        update restaurants set field_sources = (
            select jsonb_object_agg(part, 'staff')
            from unnest(edited_fields) as field, unnest(case field
                when 'amenities' then '${AMENITIES}' when 'lng' then '{lat}' else array[field]
            end) as part
        )
        where edited_fields <> '{}';

        alter table restaurants drop edited_fields;
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw(`
        alter table restaurants add edited_fields text[] not null default '{}';

        update restaurants set edited_fields = array(
            select distinct field
            from jsonb_each_text(field_sources), unnest(case
                when key = any('${AMENITIES}') then '{amenities}' when key = 'lat' then '{lat,lng}' else array[key]
            end) as field
            where value in ('staff', 'diner')
        )
        where field_sources <> '{}';

        alter table restaurants drop field_sources;
    `);
}
