import type {Handlers} from '../../platform/http/endpoints';
import {checkDeletion, deleteAccount} from './personalData/deletionService';
import {exportAccount} from './personalData/exportService';
import {getAccount, updateAccount} from './profile/accountService';
import {endSession, refreshSession} from './sessions/sessionService';
import {describeService} from './signIn/providerService';
import {startSession} from './signIn/signInService';

export const handlers: Partial<Handlers> = {
    describeService,
    startSession,
    refreshSession,
    endSession,
    getAccount,
    updateAccount,
    deleteAccount,
    checkDeletion,
    exportAccount,
};
