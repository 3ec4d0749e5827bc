import {areaNameField, parse} from '@sevenish/contract';
import {SingleBar} from 'cli-progress';
import {Command, InvalidArgumentError} from 'commander';
import iconv from 'iconv-lite';
import {features} from '../features';
import {COLUMNS, describeReport, importFile, UnreadableFile, type ColumnNames} from '../features/imports';
import type {WithDatabase} from './main';

const NOTHING_CHANGED = 'Nothing was changed.';

interface Flags {
    area: string;
    dryRun?: boolean;
    column?: ColumnNames;
    encoding?: string;
}

function addColumn(pair: string, named: ColumnNames = {}): ColumnNames {
    const [, field = '', heading] = /^(\w+)=(.+)$/.exec(pair) ?? [];
    const column = COLUMNS.find(known => known === field.toLowerCase());
    if (!column) {
        throw new InvalidArgumentError(`Write FIELD=HEADING, where FIELD is one of: ${COLUMNS.join(', ')}.`);
    }
    return {...named, [column]: heading};
}

function knownEncoding(name: string): string {
    if (!iconv.encodingExists(name)) {
        throw new InvalidArgumentError('Use a name such as utf-8, windows-1250 or shift_jis.');
    }
    return name;
}

async function runImport(withDatabase: WithDatabase, path: string, flags: Flags): Promise<void> {
    const {dryRun, encoding, column: columns} = flags;
    const area = parse(areaNameField().required('Give the area a name.'), flags.area);
    const bar = new SingleBar({format: 'Importing [{bar}] {percentage}%', clearOnComplete: true, linewrap: true});
    let isStoppable = true;
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => {
            if (isStoppable) {
                bar.stop();
                console.error(`Interrupted. ${NOTHING_CHANGED}`);
                process.exit(130);
            }
        });
    }

    await withDatabase(async db => {
        bar.start(100, 0);
        const onProgress = (done: number) => bar.update(100 * done);
        const report = await importFile({db, features}, path, {
            area,
            dryRun,
            encoding,
            columns,
            now: new Date(),
            onProgress,
            onCommitting: () => (isStoppable = false),
        })
            .catch((error: Error) => {
                throw error instanceof UnreadableFile ? new Error(`${error.message}\n${NOTHING_CHANGED}`) : error;
            })
            .finally(() => bar.stop());
        console.log([`Read ${report.rows} rows for ${area}:`, ...describeReport(report)].join('\n  '));
        if (dryRun) {
            console.log(`This was a dry run. ${NOTHING_CHANGED}`);
        }
    });
}

export function importCommand(withDatabase: WithDatabase): Command {
    return new Command('import')
        .description('import places as live, from OpenStreetMap, Overture or a CSV')
        .argument('<file>')
        .requiredOption('--area <name>', 'the city or metro area; made if it is new')
        .option('--dry-run', 'print the summary and change nothing')
        .option('--column <field=heading>', `name a CSV column, as often as needed: ${COLUMNS.join(', ')}`, addColumn)
        .option('--encoding <name>', 'for a file that is not UTF-8, UTF-16 or Windows-1252', knownEncoding)
        .action((path: string, flags: Flags) => runImport(withDatabase, path, flags));
}
