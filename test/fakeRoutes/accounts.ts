import {randomUUID} from 'node:crypto';
import {ageOn, MINIMUM_AGE, ownDate, Refusal, TOO_YOUNG_MESSAGE, type User} from '@sevenish/contract';
import type {HttpRequest} from '../../src/definitions/Transport';
import type {FakeRoutes} from './fakeServer';

export const ACCESS_TOKEN_SECONDS = 900;

export const ME: User = {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'Ada Reyes',
    photoUrl: null,
    email: 'ada@example.com',
    birthDate: '1994-03-09',
    homeAreaConsent: false,
    homeAreaName: null,
    homeAreaBBox: null,
    notificationsOn: true,
    createdAt: '2026-10-01T12:00:00.000Z',
};

export function unsignedToken(claims: object) {
    return [{alg: 'none'}, claims].map(part => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`).join('');
}

const accessTokenOf = ({headers}: HttpRequest) => headers.Authorization?.replace('Bearer ', '') ?? '';

export function fakeAccounts(changes: Partial<User> = {}) {
    const account = {
        user: {...ME, ...changes},
        exists: true,
        /** Clearing the first expires the access tokens. Clearing both ends the session. */
        accessTokens: new Set<string>(),
        refreshTokens: new Set<string>(),
    };

    function issueTokens() {
        const iat = Math.floor(Date.now() / 1000);
        const refreshToken = randomUUID();
        const accessToken = unsignedToken({jti: randomUUID(), iat, exp: iat + ACCESS_TOKEN_SECONDS});
        account.accessTokens.add(accessToken);
        account.refreshTokens.add(refreshToken);
        return {accessToken, refreshToken};
    }

    function requireSession(valid: boolean) {
        if (!valid) {
            throw new Refusal('UNAUTHENTICATED', 'Sign in to continue.');
        }
    }

    const routes: FakeRoutes = {
        describeService: () => ({
            providers: ['apple', 'google', 'email'],
            operator: {name: 'Supper Club Ltd', email: 'hello@example.com'},
        }),
        startSession({displayName, birthDate, today}) {
            if (!account.exists) {
                if (!displayName || !birthDate) {
                    throw new Refusal('ONBOARDING_REQUIRED', 'Tell us who you are first.');
                }
                if (ageOn(ownDate(new Date(), today), birthDate) < MINIMUM_AGE) {
                    throw new Refusal('UNDER_13', TOO_YOUNG_MESSAGE);
                }
                Object.assign(account, {exists: true, user: {...account.user, displayName, birthDate}});
            }
            return {...issueTokens(), user: account.user};
        },
        refreshSession({refreshToken}) {
            requireSession(account.refreshTokens.delete(refreshToken));
            return issueTokens();
        },
        endSession(_, request) {
            account.accessTokens.delete(accessTokenOf(request));
        },
        getAccount: () => account.user,
        updateAccount(input) {
            const user = {...account.user, ...input};
            const homeAreaName = user.homeAreaConsent ? user.homeAreaName : null;
            account.user = {
                ...user,
                homeAreaName,
                homeAreaBBox: homeAreaName ? (user.homeAreaBBox ?? [0, 0, 1, 1]) : null,
            };
            return account.user;
        },
        checkDeletion: () => ({deleted: !account.exists}),
        deleteAccount() {
            account.exists = false;
            account.accessTokens.clear();
            account.refreshTokens.clear();
        },
    };

    const authenticate = (request: HttpRequest) => requireSession(account.accessTokens.has(accessTokenOf(request)));
    return {account, routes, authenticate};
}
