import {Command} from 'commander';
import type {WithDatabase} from './main';

export function importCommand(_withDatabase: WithDatabase): Command {
    return new Command('import');
}
