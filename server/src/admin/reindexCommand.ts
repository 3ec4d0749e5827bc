import {countOf} from '@sevenish/contract';
import {Command} from 'commander';
import {reindex} from '../features/places';
import type {WithDatabase} from './main';

export function reindexCommand(withDatabase: WithDatabase): Command {
    return new Command('reindex')
        .description('rebuild what search knows of every place; servers can keep running')
        .action(async () => {
            console.log(`Reindexed ${countOf(await withDatabase(reindex), 'place')}.`);
        });
}
