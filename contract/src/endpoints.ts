import type {InferType, Schema} from 'yup';
import {accountsEndpoints} from './features/accounts';
import {additionsEndpoints} from './features/additions';
import {areasEndpoints} from './features/areas';
import {chatEndpoints} from './features/chat';
import {claimsEndpoints} from './features/claims';
import {crewsEndpoints} from './features/crews';
import {editsEndpoints} from './features/edits';
import {friendsEndpoints} from './features/friends';
import {happeningEndpoints} from './features/happening';
import {healthEndpoints} from './features/health';
import {listsEndpoints} from './features/lists';
import {memoriesEndpoints} from './features/memories';
import {matchesEndpoints} from './features/matches';
import {notificationsEndpoints} from './features/notifications';
import {photosEndpoints} from './features/photos';
import {placesEndpoints} from './features/places';
import {plansEndpoints} from './features/plans';
import {ratingsEndpoints} from './features/ratings';
import {reportsEndpoints} from './features/reports';
import {savesEndpoints} from './features/saves';
import {suggestionsEndpoints} from './features/suggestions';
import {surveysEndpoints} from './features/surveys';

export const endpoints = {
    ...healthEndpoints,
    ...accountsEndpoints,
    ...areasEndpoints,
    ...placesEndpoints,
    ...photosEndpoints,
    ...ratingsEndpoints,
    ...savesEndpoints,
    ...listsEndpoints,
    ...matchesEndpoints,
    ...additionsEndpoints,
    ...editsEndpoints,
    ...claimsEndpoints,
    ...surveysEndpoints,
    ...reportsEndpoints,
    ...friendsEndpoints,
    ...chatEndpoints,
    ...crewsEndpoints,
    ...notificationsEndpoints,
    ...suggestionsEndpoints,
    ...memoriesEndpoints,
    ...happeningEndpoints,
    ...plansEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export type InputOf<N extends EndpointName> = Endpoints[N] extends {input: infer S extends Schema}
    ? InferType<S>
    : undefined;

export type OutputOf<N extends EndpointName> = Endpoints[N] extends {output: infer S extends Schema}
    ? InferType<S>
    : void;
