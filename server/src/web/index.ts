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

/** The pages that anyone can open. The busiest come first, as passing a router takes a turn of the event loop. */
export const web: Feature = {
    pages: context =>
        Router()
            .use(pageLocals(context), placeRoutes(context), guestRoutes(context), mailRoutes(context))
            .use(legalRoutes(context), inviteRoutes(context), cardRoutes(), associationRoutes(context)),
};
