import {Router} from 'express';
import type {Feature} from '../platform/feature';
import {guestRoutes} from './guest/guestRoutes';
import {inviteRoutes} from './inviteRoutes';
import {legalRoutes} from './legal/legalRoutes';

/** The pages that anyone can open. */
export const web: Feature = {
    pages: context => Router().use(legalRoutes(context), inviteRoutes(context), guestRoutes(context)),
};
