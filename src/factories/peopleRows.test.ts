import {toPeopleRows} from './peopleRows';

const NOW = new Date('2027-01-16T12:00:00Z');
const NOTHING = {requests: [], friends: [], crews: [], plans: [], unsent: []};

it.each([
    [{kind: 'group', lastMessageAt: '2027-01-09T12:00:00Z'}, true],
    [{kind: 'group'}, false],
    [{kind: 'group', unreadCount: 1}, true],
    [{kind: 'group', unreadCount: 1, muted: true}, false],
    [{kind: 'friend'}, true],
])('only a past plan’s thread leaves Messages, once it is a week old and waits for nobody: %j', (fields, listed) => {
    const conversations = [{id: 'thread', unreadCount: 0, lastMessageAt: '2027-01-09T11:59:00Z', ...fields}];
    const keys = toPeopleRows({...NOTHING, conversations}, NOW).map(({key}) => key);
    expect(keys).toEqual(listed ? ['Messages', 'thread'] : []);
});
