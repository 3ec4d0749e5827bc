import {randomUUID} from 'node:crypto';
import {sendMessages} from '../../server/src/features/chat/sending/sendingService';
import {startConversation} from '../../server/src/features/chat/threads/conversationService';
import {markRead} from '../../server/src/features/chat/threads/readStateService';
import {acceptFriendRequest, sendFriendRequest} from '../../server/src/features/friends/requestService';
import type {Context} from '../../server/src/platform/context';
import {fromNow} from '../../server/src/platform/time/fromNow';
import type {DemoPerson} from './cast';
import type {Demo} from './Demo';
import type {DemoPlace} from './places';

const HOUR = 60;
const DAY = 24 * HOUR;

type Line = [minutesAgo: number, sender: DemoPerson, said: string | DemoPlace];

async function befriend(context: Context, one: DemoPerson, other: DemoPerson): Promise<void> {
    await acceptFriendRequest(context, other, await sendFriendRequest(context, one, other));
}

export async function writeLines(
    context: Context,
    conversationId: string,
    lines: Line[],
    speaksForPlace?: (sender: DemoPerson) => boolean,
): Promise<void> {
    for (const [minutesAgo, sender, said] of lines) {
        const clock = {now: () => fromNow(context, {minutes: -minutesAgo})};
        const content = typeof said === 'string' ? {body: said} : {body: said.name, placeId: said.id};
        const senderRole = speaksForPlace?.(sender) ? 'venue' : 'user';
        await sendMessages({...context, clock}, [
            {...content, conversationId, clientId: randomUUID(), senderId: sender.id, senderRole},
        ]);
    }
}

/** Writes a thread in the past, and marks all but the last `unread` lines as read. */
async function converse(
    context: Context,
    diner: DemoPerson,
    party: DemoPerson | DemoPlace,
    lines: Line[],
    unread = 0,
): Promise<void> {
    const isPlace = !('email' in party);
    const {id} = await startConversation(context, diner, isPlace ? {restaurantId: party.id} : {userId: party.id});
    await writeLines(context, id, lines, sender => isPlace && sender !== diner);
    for (const memberId of [diner.id, party.id]) {
        await markRead(context, {id, memberId}, lines.length - unread);
    }
}

export async function seedPeople({context, cast, known}: Demo): Promise<void> {
    const {alex, mara, jonah, owner} = cast;
    const [ana, ben, carmen, dev, elif] = cast.neighbours as [
        DemoPerson,
        DemoPerson,
        DemoPerson,
        DemoPerson,
        DemoPerson,
    ];
    for (const friend of [mara, jonah, ana, ben]) {
        await befriend(context, alex, friend);
    }
    await befriend(context, mara, jonah);
    await sendFriendRequest(context, carmen, alex);
    await sendFriendRequest(context, alex, dev);

    await converse(
        context,
        alex,
        mara,
        [
            [3 * DAY, alex, 'Still thinking about those tacos'],
            [3 * DAY - 4, mara, 'Same. Next time I’m ordering six'],
            [9, mara, 'Food tonight? Somewhere open late'],
            [8, alex, 'Yes. Sevenish?'],
            [6, mara, known.nightOwl],
            [5, mara, 'This one has the big table at the back'],
        ],
        2,
    );
    await converse(context, alex, jonah, [
        [DAY + 20, jonah, 'My sister’s in town on Saturday, and she’s vegan now. Ideas?'],
        [DAY + 12, alex, known.greenhouse],
        [DAY + 9, jonah, 'She’ll love that 🌱'],
        [DAY + 8, alex, 'Get the mushroom thing. Trust me'],
    ]);
    await converse(context, alex, known.nightOwl, [
        [4 * HOUR, alex, 'Hi! Could you seat eight of us this evening?'],
        [4 * HOUR - 11, owner, 'We can. The long table is free from 7, just give your name at the door.'],
    ]);
    await converse(context, elif, known.nightOwl, [[2, elif, 'Is the miso broth gluten-free?']], 1);
}
