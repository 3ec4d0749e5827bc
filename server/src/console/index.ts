import {Router} from 'express';
import type {Feature} from '../platform/feature';
import {bindRoutes} from './bindRoutes';
import {forgetExpiredDrafts} from './drafts';
import {personalData} from '../features/moderation/personalData';
import {forgetExpiredSessions} from './sessions';
import {signInRoutes} from './signIn';

export const consoleFeature: Feature = {
    pages: context => Router().use(signInRoutes(context), bindRoutes(context)),
    jobs: [forgetExpiredSessions, forgetExpiredDrafts],
    personalData,
};
