import {ACCOUNT_PAGES} from '@sevenish/contract';
import {Router} from 'express';
import type {Feature} from '../../platform/feature';
import {accountData} from './personalData/accountData';
import {deletionRoutes} from './personalData/deletionRoutes';
import {purgeAccount} from './personalData/deletionService';
import {reportedUser} from './profile/reportTarget';
import {moveHomeAreas} from './profile/userQueries';
import {handlers} from './routes';
import {authenticate} from './sessions/accessTokens';
import {forgetExpired} from './signIn/forgetExpired';
import {revokeProviderToken} from './signIn/providerTokens';

export {codeRoutes} from './codes/codeRoutes';
export {DELETED_NAME, requireShowableName} from './profile/displayName';
export {decideSuspension, findAccounts, getAnyAccount, refuseOwnSuspension} from './profile/suspensionService';
export {lockUsers, requireUser, setProfilePhotos, toPerson} from './profile/userQueries';
export {authenticate} from './sessions/accessTokens';
export {SESSION_IDLE_DAYS} from './sessions/sessionService';
export type {PersonRow, UserRow} from './tables';

export const accounts: Feature = {
    handlers,
    async pages(context) {
        // Loaded last: on Node 20, oidc-provider prints a warning that would stand above every start-up error.
        const {issuerRoutes} = await import('./issuer/issuerRoutes');
        return Router().use(issuerRoutes(context)).use(ACCOUNT_PAGES.deletion, deletionRoutes(context));
    },
    authenticate,
    hooks: {areaChanged: moveHomeAreas},
    jobs: [forgetExpired, purgeAccount, revokeProviderToken],
    personalData: accountData,
    reportTargets: {user: reportedUser},
};
