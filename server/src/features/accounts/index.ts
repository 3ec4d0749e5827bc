import {ACCOUNT_PAGES} from '@sevenish/contract';
import {Router} from 'express';
import type {Feature} from '../../platform/feature';
import {getAccount, updateAccount} from './profile/accountService';
import {deleteAccount, purgeAccount} from './personalData/deletionService';
import {deletionRoutes} from './personalData/deletionRoutes';
import {exportAccount} from './personalData/exportService';
import {forgetExpired} from './signIn/forgetExpired';
import {accountData} from './personalData/accountData';
import {revokeProviderToken} from './signIn/providerTokens';
import {describeService} from './signIn/providerService';
import {endSession, refreshSession} from './sessions/sessionService';
import {startSession} from './signIn/signInService';
import {reportedUser} from './profile/suspensionService';

export const accounts: Feature = {
    handlers: {
        describeService,
        startSession,
        refreshSession,
        endSession,
        getAccount,
        updateAccount,
        deleteAccount,
        exportAccount,
    },
    async pages(context) {
        // Loaded last: on Node 20, oidc-provider prints a warning that would stand above every start-up error.
        const {issuerRoutes} = await import('./issuer/issuerRoutes');
        return Router().use(issuerRoutes(context)).use(ACCOUNT_PAGES.deletion, deletionRoutes(context));
    },
    jobs: [forgetExpired, purgeAccount, revokeProviderToken],
    personalData: accountData,
    reportTargets: {user: reportedUser},
};
