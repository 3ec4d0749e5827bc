// SQL fragments for a statement that binds `:now`.

export const SESSION_HAS_SOCKET = `exists (
    select from sockets where sockets.session_id = sessions.id and ticket_hash is null and sockets.expires_at > :now)`;

export function hasAppOpen(userId: string): string {
    return `exists (select from sessions where sessions.user_id = ${userId} and ${SESSION_HAS_SOCKET})`;
}

export function hasPushToken(userId: string): string {
    return `exists (select from sessions join push_tokens on session_id = sessions.id where sessions.user_id = ${userId})`;
}
