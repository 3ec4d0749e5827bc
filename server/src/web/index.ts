import {Router} from 'express';
import type {Feature} from '../platform/feature';
import {associationRoutes} from './associationRoutes';
import {cardRoutes} from './cards/cardRoutes';
import {guestRoutes} from './guest/guestRoutes';
import {inviteRoutes} from './inviteRoutes';
import {legalRoutes} from './legal/legalRoutes';
import {mailRoutes} from './mail';
import {pageLocals} from './pageLocals';
import {placeRoutes} from './place/placeRoutes';

/** The public pages. The busiest come first, because each router that is passed costs a turn of the event loop. */
export const web: Feature = {
    pages: context =>
        Router()
            .use(pageLocals(context), placeRoutes(context), guestRoutes(context), mailRoutes(context))
            .use(legalRoutes(context), inviteRoutes(context), cardRoutes(), associationRoutes(context)),
};
