import {emailAddress, parse} from '@sevenish/contract';
import {Command} from 'commander';
import {addModerator, listModerators} from '../features/moderation';
import type {WithDatabase} from './main';

const readAddress = (typed: string) => parse(emailAddress().required('Give an e-mail address.'), typed);

export function moderatorCommand(withDatabase: WithDatabase): Command {
    const command = new Command('moderator').description('choose who may moderate in the console');
    command
        .command('add')
        .description('make someone a moderator; they need no account in the app')
        .argument('<email>', 'the address that they will sign in with', readAddress)
        .action(async (email: string) => {
            const added = await withDatabase(db => addModerator(db, email));
            console.log(`${email} is ${added ? 'now' : 'already'} a moderator, and can sign in at /console.`);
        });
    command
        .command('remove')
        .description('end a moderator’s access at once')
        .argument('<email>', 'the moderator’s address', readAddress)
        .action(async (email: string) => {
            // Imported here because it loads the places feature, which the other subcommands don't need.
            const {removeModerator} = await import('../features/consoleAccess');
            if (!(await withDatabase(db => removeModerator(db, email)))) {
                throw new Error(`${email} is not a moderator.`);
            }
            console.log(`${email} is no longer a moderator.`);
        });
    command
        .command('list')
        .description('print the moderators’ addresses')
        .action(async () => {
            console.log((await withDatabase(listModerators)).join('\n') || 'There are no moderators yet.');
        });
    return command;
}
