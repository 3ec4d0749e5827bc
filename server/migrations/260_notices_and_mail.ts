import type {Knex} from 'knex';

export async function up(db: Knex): Promise<void> {
    await db.raw(`
        create table notices (
            id uuid primary key default gen_random_uuid(),
            user_id uuid not null references users on delete cascade,
            subject text not null,
            kind text not null,
            title text not null,
            body text not null,
            link text not null,
            -- People and guests: whoever caused it or is named in it.
            sender_ids uuid[] not null,
            mail text check (mail in ('invitations', 'outcomes', 'unread')),
            banner text not null check (banner in ('none', 'sent', 'shown')),
            seen boolean not null default false,
            created_at timestamptz(3) not null,
            unique (user_id, subject, kind)
        );
        create index on notices (user_id, created_at, id);
        create index on notices using gin (sender_ids);
        create index on notices (created_at);

        -- Someone with no row gets every kind of mail.
        create table mail_recipients (
            user_id uuid primary key references users on delete cascade,
            invitations boolean not null default true,
            outcomes boolean not null default true,
            unread boolean not null default true,
            -- No mail tells of a message that was sent by then.
            messages_told_at timestamptz(3)
        );
        -- What was unread before this release is no news.
        insert into mail_recipients (user_id, messages_told_at)
        select member_id, max(last_message_at) from conversation_members join users on users.id = member_id
        where unread_count > 0 group by member_id;

        -- The last day's, for the cap.
        create table sent_mails (
            id uuid primary key,
            user_id uuid not null references users on delete cascade,
            sender_id uuid references users on delete set null,
            link text not null,
            sent_at timestamptz(3) not null
        );
        create index on sent_mails (user_id);
        create index on sent_mails (sender_id);
    `);
}

export async function down(db: Knex): Promise<void> {
    await db.raw('drop table sent_mails, mail_recipients, notices');
}
