import {remove} from 'es-toolkit';
import type {Mail} from '../src/adapters/mailer';
import type {TestServer} from './server';

/** Lets a minute pass, and takes out of the inbox what has come for that person. */
export async function mailFor(server: TestServer, {email}: {email: string}) {
    await server.advance({minutes: 1});
    return remove(server.inbox.mails, ({to}) => to === email);
}

export async function subjectsFor(server: TestServer, person: {email: string}) {
    return (await mailFor(server, person)).map(({subject}) => subject);
}

export const personalLinkIn = ({text}: Mail) => /\S+\/member\/\S+/.exec(text)![0];
