import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        -- Changing the questions retires a survey and starts another, so answers always fit their questions.
        create table surveys (
            id uuid primary key default gen_random_uuid(),
            restaurant_id uuid not null references restaurants on delete cascade,
            questions jsonb not null check (jsonb_array_length(questions) between 3 and 5),
            created_at timestamptz(3) not null,
            retired_at timestamptz(3)
        );
        create unique index surveys_one_current on surveys (restaurant_id) where retired_at is null;
        create index on surveys (restaurant_id, created_at);

        create table survey_responses (
            id uuid primary key default gen_random_uuid(),
            survey_id uuid not null references surveys on delete cascade,
            user_id uuid not null references users on delete cascade,
            answers jsonb not null,
            created_at timestamptz(3) not null,
            unique (survey_id, user_id)
        );
        create index on survey_responses (user_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table survey_responses, surveys');
}
