import {readdir} from 'node:fs/promises';
import type {TestServer} from './server';

/** Every row of every table, the job queue's too, and the name of every media file, each as a line of text. */
export async function dumpEverything({db, mediaFolder}: Pick<TestServer, 'db' | 'mediaFolder'>) {
    const {rows: tables} = await db.raw(
        `select format('%I.%I', schemaname, tablename) as name from pg_tables
         where schemaname not in ('pg_catalog', 'information_schema')`,
    );
    const lines: string[] = [];
    for (const {name} of tables) {
        const {rows} = await db.raw(`select to_jsonb(t)::text as line from ${name} t`);
        lines.push(...rows.map(({line}: {line: string}) => `${name} ${line}`));
    }
    const paths = await readdir(mediaFolder, {recursive: true});
    return [...lines, ...paths.map(path => `media ${path}`)];
}

/** The lines of the dump that hold any of these texts, in any letter case. */
export async function tracesOf(server: Pick<TestServer, 'db' | 'mediaFolder'>, ...texts: string[]) {
    const lines = await dumpEverything(server);
    return lines.filter(line => texts.some(text => line.toLowerCase().includes(text.toLowerCase())));
}
