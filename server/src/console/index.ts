import {Router} from 'express';
import type {Feature} from '../feature';
import {bindRoutes} from './bindRoutes';
import {forgetExpiredDrafts} from './drafts';
import {personalData} from './personalData';
import {forgetExpiredSessions} from './sessions';
import {signInPages} from './signIn';

export const consoleFeature: Feature = {
    pages: context => Router().use(signInPages(context), bindRoutes(context)),
    jobs: [forgetExpiredSessions, forgetExpiredDrafts],
    personalData,
};
