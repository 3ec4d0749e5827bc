import type {Feature} from '../platform/feature';
import {accounts} from './accounts';
import {additions} from './additions';
import {areas} from './areas';
import {chat} from './chat';
import {claims} from './claims';
import {friends} from './friends';
import {happening} from './happening';
import {health} from '../platform/monitoring/health';
import {housekeeping} from '../platform/builtIns';
import {legal} from '../web/legal/legalRoutes';
import {notifications} from './notifications';
import {photos} from './photos';
import {plans} from './plans';
import {ratings} from './ratings';
import {reports} from './reports';
import {places} from './places';
import {lists} from './lists';
import {search} from './search';
import {surveys} from './surveys';

export const features: Feature[] = [
    accounts,
    additions,
    areas,
    chat,
    claims,
    friends,
    happening,
    health,
    housekeeping,
    legal,
    notifications,
    photos,
    plans,
    ratings,
    reports,
    places,
    lists,
    search,
    surveys,
];
