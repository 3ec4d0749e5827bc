import {befriend} from './chat';
import {addPerson} from './people';
import type {TestServer} from './server';

/** Ana's crew. Each of the others is her friend, and a stranger to the rest. */
export async function addCrew(server: Pick<TestServer, 'context' | 'url'>) {
    const names = ['Ana Silva', 'Ben Okafor', 'Cleo Marsh', 'Dev Patel', 'Elif Kaya'];
    const [ana, ...friends] = await Promise.all(names.map(name => addPerson(server, name)));
    await Promise.all(friends.map(friend => befriend(ana!, friend)));
    const {id} = await ana!.call('createCrew', {name: 'Friday crew', friendIds: friends.map(friend => friend.id)});
    return {id, people: [ana!, ...friends]};
}
