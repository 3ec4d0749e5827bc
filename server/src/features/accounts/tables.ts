import type {Box, SignInProvider} from '@sevenish/contract';
import type {Table} from '../../platform/database/types';

export interface PersonRow {
    id: string;
    displayName: string;
    photoId: string | null;
}

/** A row that is not deleted: deletion empties the address and the birth date. */
export interface UserRow extends PersonRow {
    email: string;
    birthDate: string;
    homeAreaConsent: boolean;
    homeAreaName: string | null;
    homeAreaBbox: Box | null;
    notificationsOn: boolean;
    status: 'active' | 'suspended' | 'deleted';
    createdAt: string;
}

export interface Identity {
    provider: SignInProvider;
    subject: string;
}

interface IdentityRow extends Identity {
    userId: string;
    sealedRefreshToken: string | null;
    createdAt: string;
}

export interface SignInRow extends Identity {
    id: string;
    email: string;
    name: string | null;
    sealedRefreshToken: string | null;
    expiresAt: string;
}

interface SessionRow {
    id: string;
    userId: string;
    signUpTry: number | null;
    createdAt: string;
}

interface RefreshTokenRow {
    hash: string;
    sessionId: string;
    usedAt: string | null;
    attemptHash: string | null;
    expiresAt: string;
}

export interface MailedCodeRow {
    requestHash: string;
    email: string;
    codeHash: string | null;
    tries: number;
    expiresAt: string;
}

export interface CodeMailRow {
    id: string;
    addressHash: string;
    codeHash: string;
    expiresAt: string;
    spareDigits: number | null;
    spareEndsAt: string | null;
    wrongGuesses: number;
}

export interface IssuerRecordRow {
    kind: string;
    idHash: string;
    grantId: string | null;
    sealedPayload: string;
    consumedAt: string | null;
    expiresAt: string;
}

declare module 'knex/types/tables' {
    interface Tables {
        users: Table<UserRow, {email: string | null; birthDate: string | null}>;
        identities: Table<IdentityRow>;
        signIns: Table<SignInRow>;
        sessions: Table<SessionRow>;
        refreshTokens: Table<RefreshTokenRow>;
        mailedCodes: Table<MailedCodeRow>;
        codeMails: Table<CodeMailRow>;
        issuerRecords: Table<IssuerRecordRow>;
    }
}
