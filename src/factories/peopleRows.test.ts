import {toPeopleRows} from './peopleRows';

const NOW = new Date('2027-01-16T12:00:00Z');
const NOTHING = {requests: [], friends: [], crews: [], plans: [], unsent: []};

it.each([
    [{kind: 'group', lastMessageAt: '2027-01-09T12:00:00Z'}, true],
    [{kind: 'group'}, false],
    [{kind: 'group', unreadCount: 1}, true],
    [{kind: 'group', unreadCount: 1, muted: true}, false],
    [{kind: 'friend'}, true],
])('only a past plan’s thread leaves Chats, once it is a week old and waits for nobody: %j', (fields, listed) => {
    const conversations = [{id: 'thread', unreadCount: 0, lastMessageAt: '2027-01-09T11:59:00Z', ...fields}];
    const keys = toPeopleRows({...NOTHING, conversations}, NOW).map(({key}) => key);
    expect(keys).toEqual(listed ? ['Chats', 'thread'] : []);
});

it('lists crews above the other chats, and sent requests after the friends', () => {
    const sources = {
        crews: [{id: 'crew', conversationId: 'crew'}],
        conversations: [
            {id: 'thread', kind: 'friend'},
            {id: 'crew', kind: 'group', unreadCount: 1},
        ],
        friends: [{id: 'friend'}],
        requests: [{id: 'sent', direction: 'outgoing'}],
    };
    const keys = toPeopleRows({...NOTHING, ...sources}, NOW).map(({key}) => key);
    expect(keys).toEqual(['Crews and chats', 'crew', 'thread', 'Friends', 'friend', 'sent']);
});
