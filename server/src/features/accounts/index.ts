import {ACCOUNT_PAGES} from '@sevenish/contract';
import {Router} from 'express';
import type {Feature} from '../../feature';
import {getAccount, updateAccount} from './account';
import {deleteAccount, purgeAccount} from './deletion';
import {deletionPages} from './deletionPages';
import {exportAccount} from './export';
import {forgetExpired} from './forgetExpired';
import {issuerPages} from './issuer/issuerPages';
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
    pages: context => Router().use(issuerPages(context)).use(ACCOUNT_PAGES.deletion, deletionPages(context)),
    jobs: [forgetExpired, purgeAccount, revokeProviderToken],
    personalData: accountData,
    reportTargets: {user: reportedUser},
};
