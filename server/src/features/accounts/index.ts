import {ACCOUNT_PAGES} from '@sevenish/contract';
import {Router} from 'express';
import type {Feature} from '../../feature';
import {getAccount, updateAccount} from './account';
import {deleteAccount, purgeAccount} from './deletion';
import {deletionPages} from './deletionPages';
import {exportAccount} from './export';
import {forgetExpired} from './forgetExpired';
import {accountData} from './personalData';
import {revokeProviderToken} from './providerTokens';
import {describeService} from './service';
import {endSession, refreshSession} from './sessions';
import {startSession} from './startSession';
import {reportedUser} from './suspension';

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
        const {issuerPages} = await import('./issuer/issuerPages');
        return Router().use(issuerPages(context)).use(ACCOUNT_PAGES.deletion, deletionPages(context));
    },
    jobs: [forgetExpired, purgeAccount, revokeProviderToken],
    personalData: accountData,
    reportTargets: {user: reportedUser},
};
