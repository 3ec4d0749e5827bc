import {Router} from 'express';
import type {Feature} from '../feature';
import {bindRoutes} from './bindRoutes';
import {SIGN_IN_PATH} from './paths';
import {personalData} from './personalData';
import {consoleRoutes} from './routes';
import {forgetExpiredSessions} from './sessions';
import {signInPages} from './signIn';

export const consoleFeature: Feature = {
    pages: context => Router().use(SIGN_IN_PATH, signInPages(context)).use(bindRoutes(context, consoleRoutes)),
    jobs: [forgetExpiredSessions],
    personalData,
};
