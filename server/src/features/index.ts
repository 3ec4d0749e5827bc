import type {Feature} from '../feature';
import {accounts} from './accounts';
import {additions} from './additions';
import {areas} from './areas';
import {chat} from './chat';
import {claims} from './claims';
import {friends} from './friends';
import {happening} from './happening';
import {health} from './health';
import {housekeeping} from './housekeeping';
import {legal} from './legal';
import {notifications} from './notifications';
import {photos} from './photos';
import {plans} from './plans';
import {ratings} from './ratings';
import {reports} from './reports';
import {restaurants} from './restaurants';
import {saves} from './saves';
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
    restaurants,
    saves,
    search,
    surveys,
];
