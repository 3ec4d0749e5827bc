export const LINK_SCHEME = 'sevenish';
export const ANDROID_PACKAGE = 'app.sevenish';

const PREFIX = `${LINK_SCHEME}://`;
const PATH = /^([a-z]+)(?:\/([\w-]{1,64}))?\/?(?:[?#]|$)/i;
const TO_CHAT = '#chat';
const KINDS_WITH_ID = ['place', 'plan', 'crew', 'thread', 'invite', 'guest', 'list'] as const;

type KindWithId = (typeof KINDS_WITH_ID)[number];

/** `chat` asks for a plan's or a crew's thread. An invite's id is its code, and a guest link's its token. */
export type AppLink = {kind: 'people'} | {kind: KindWithId; id: string; chat?: true};

const linkTo = (kind: KindWithId, id: string) => `${PREFIX}${kind}/${id}`;

export const PEOPLE_LINK = `${PREFIX}people`;
export const placeLink = (placeId: string): string => linkTo('place', placeId);
export const planLink = (planId: string): string => linkTo('plan', planId);
export const planChatLink = (planId: string): string => planLink(planId) + TO_CHAT;
export const crewLink = (crewId: string): string => linkTo('crew', crewId);
export const crewChatLink = (crewId: string): string => crewLink(crewId) + TO_CHAT;
export const threadLink = (conversationId: string): string => linkTo('thread', conversationId);
export const listLink = (listId: string): string => linkTo('list', listId);
export const inviteLink = (code: string): string => linkTo('invite', code);
export const guestLink = (token: string): string => linkTo('guest', token);

/** The server's pages that open in the app if it is installed. `open` is followed by the path of any app link. */
export const APP_PATHS = {place: '/p', invite: '/invite', guest: '/guest', open: '/open'} as const;

export const placePagePath = (placeId: string): string => `${APP_PATHS.place}/${placeId}`;
/** The app doesn't claim paths below these pages, so a trailing slash keeps a page in the browser. */
export const browserPathOf = (kind: 'place' | 'guest', id: string): string => `${APP_PATHS[kind]}/${id}/`;

/** Reads a link on the app's scheme or on its server. Any other link gives nothing. */
export function parseLink(url: string, serverUrl: string): AppLink | undefined {
    const prefixes = [PREFIX, `${serverUrl}${APP_PATHS.open}/`, `${serverUrl}/`];
    const prefix = prefixes.find(start => url.toLowerCase().startsWith(start.toLowerCase()));
    const [, word, id] = (prefix && PATH.exec(url.slice(prefix.length))) || [];
    const name = word?.toLowerCase();
    if (id === undefined) {
        return name === 'people' ? {kind: name} : undefined;
    }
    const kind = `/${name}` === APP_PATHS.place ? 'place' : KINDS_WITH_ID.find(known => known === name);
    return kind && {kind, id, ...(url.endsWith(TO_CHAT) && {chat: true})};
}
