import {Command} from 'commander';
import type {WithDatabase} from './main';

export function moderatorCommand(_withDatabase: WithDatabase): Command {
    return new Command('moderator');
}
