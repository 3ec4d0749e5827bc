import type {Refusal} from '@sevenish/contract';
import {createContext, use} from 'react';
import type {OwnerRequestContext, RequestContext} from '../requestContext';

export interface MenuLink {
    href: string;
    label: string;
    icon: string;
    count?: number;
    locked?: boolean;
}

export type Menu = {title?: string; links: MenuLink[]}[];

/** What the shared parts know of the request, so that pages needn't hand it down. */
interface Frame {
    requestContext: RequestContext | OwnerRequestContext;
    menu: Menu;
    csrf: string;
    confirmation: string;
    /** Why the form that was just posted was refused. */
    refusal?: Refusal;
}

export const FrameContext = createContext<Frame | null>(null);

export function useFrame(): Frame {
    return use(FrameContext)!;
}
