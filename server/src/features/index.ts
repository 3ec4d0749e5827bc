import type {Feature} from '../platform/feature';
import {accounts} from './accounts';
import {additions} from './additions';
import {areas} from './areas';
import {chat} from './chat';
import {claims} from './claims';
import {consoleAccess} from './consoleAccess';
import {crews} from './crews';
import {edits} from './edits';
import {friends} from './friends';
import {happening} from './happening';
import {imports} from './imports';
import {lists} from './lists';
import {memories} from './memories';
import {matches} from './matches';
import {mailings} from './mailings';
import {moderation} from './moderation';
import {notifications} from './notifications';
import {photos} from './photos';
import {places} from './places';
import {plans} from './plans';
import {ratings} from './ratings';
import {recentNotices} from './recentNotices';
import {reports} from './reports';
import {search} from './search';
import {stats} from './stats';
import {suggestions} from './suggestions';
import {surveys} from './surveys';

export const features: Feature[] = [
    accounts,
    additions,
    areas,
    claims,
    consoleAccess,
    edits,
    friends,
    // Before lists and plans, since a crew is locked before what belongs to it.
    crews,
    happening,
    imports,
    lists,
    memories,
    matches,
    mailings,
    moderation,
    notifications,
    photos,
    places,
    plans,
    ratings,
    recentNotices,
    reports,
    search,
    stats,
    suggestions,
    surveys,
    // Last, since whatever owns a group locks its own rows before the thread, and may write of someone who is leaving.
    chat,
];
