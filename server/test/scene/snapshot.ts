import type {TestServer} from '../server';

// Refused requests and open sockets move these too.
const BOOKKEEPING = ['rate_limits', 'sockets'];

/** Copies every table, so that a test can tell whether a request changed anything, and can undo it in milliseconds. */
export async function takeSnapshot({db, finishJobs}: TestServer) {
    const {rows: tables} = await db.raw(
        `select table_name as name, string_agg(quote_ident(column_name), ',') as columns
         from information_schema.columns join information_schema.tables using (table_schema, table_name)
         where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER' group by 1`,
    );
    const copies = tables.map(({name}) => `create table snapshot.${name} as table ${name};`).join('');
    // What a request does includes the jobs that it leaves behind.
    const afterJobs = (sql: string, options = {}) => finishJobs().then(() => db.raw(sql).options(options));
    const keepChanges = () => afterJobs(`drop schema if exists snapshot cascade; create schema snapshot; ${copies}`);
    await keepChanges();

    // Foreign keys are checked as a statement ends, so within one the order of the tables doesn't matter.
    const together = (steps: string[]) => `with ${steps.map((step, index) => `step${index} as (${step})`)} select;`;
    const undo =
        together(tables.map(({name}) => `delete from ${name}`)) +
        together(
            tables.map(
                ({name, columns}) =>
                    `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`,
            ),
        );
    const contents = (table: string) => `array(select t::text from ${table} t order by 1)`;
    const compare = tables
        .filter(({name}) => !BOOKKEEPING.includes(name))
        .map(({name}) => `select '${name}' as name where ${contents(name)} <> ${contents(`snapshot.${name}`)}`)
        .join(' union all ');

    return {
        keepChanges,
        restore: () => afterJobs(undo),
        async changedTables(): Promise<string[]> {
            const {rows} = await afterJobs(compare, {name: 'compare with the snapshot'});
            return rows.map(({name}) => name);
        },
    };
}
