import {Router} from 'express';
import type {Context} from '../../platform/context';
import {memberRoutes} from '../guest/guestRoutes';
import {openRoutes} from './openRoutes';
import {unsubscribeRoutes} from './unsubscribeRoutes';

/** The pages that a notification's mail links to. */
export function mailRoutes(context: Context): Router {
    return Router().use(memberRoutes(context), openRoutes(context), unsubscribeRoutes(context));
}
