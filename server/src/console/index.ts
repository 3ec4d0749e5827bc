import {Router} from 'express';
import type {Feature} from '../platform/feature';
import {bindRoutes} from './bindRoutes';
import {signInRoutes} from './signIn';

export const consoleFeature: Feature = {
    pages: context => Router().use(signInRoutes(context), bindRoutes(context)),
};
