import type {ReportTargetType} from '@sevenish/contract';
import type {Router} from 'express';
import type {Knex} from 'knex';
import type {Actor, Context} from './context';
import type {Hooks} from './hooks';
import type {Handlers} from './http/endpoints';
import type {Job} from './jobs/queue';
import {Connection} from './realtime/socket/Connection';
import type {ReportTarget} from './reportTarget';

export interface ExportedData {
    /** The sections of data.json, by name. Use an async iterable, as from `eachRow`, for one of unbounded size. */
    sections: Record<string, unknown>;
    /** The files that go with them. */
    mediaKeys?: Iterable<string> | AsyncIterable<string>;
}

/** A feature's part in exporting and deleting an account. */
export interface PersonalData {
    /** Its tables that refer to users. A test fails for such a table that no feature names. */
    tables: string[];
    export(context: Context, userId: string): Promise<ExportedData>;
    /** Runs as the person deletes their account: nobody may see their content afterwards. */
    hide?(context: Context, trx: Knex.Transaction, userId: string): Promise<void>;
    /** Runs before the user's row is deleted, for whatever the foreign keys don't take with it. */
    purge?(context: Context, trx: Knex.Transaction, userId: string): Promise<void>;
}

export interface PlaceMerge {
    keptId: string;
    goneId: string;
}

/** A feature's part in merging two listings of one place. */
export interface PlaceData {
    /** Its tables that refer to restaurants. A test fails for such a table that no feature names. */
    tables: string[];
    /** Moves its rows to the kept place. Both are locked, and the kept one already has its new details and owner. */
    merge(context: Context, trx: Knex.Transaction, places: PlaceMerge): Promise<void>;
}

/** Refuses a frame by throwing. */
export type FrameHandler = (context: Context, connection: Connection, frame: object) => void;

/** Everything that a folder under features/ adds to the server. */
export interface Feature {
    handlers?: Partial<Handlers>;
    /** Routes outside the contract: web pages and files. */
    pages?(context: Context): Router | Promise<Router>;
    /** The frames that it takes from a phone's socket, by their type. */
    frames?: Record<string, FrameHandler>;
    /** Identifies a request's sender from its Authorization header. Only one feature has this. */
    authenticate?(context: Context, authorization?: string): Promise<Actor>;
    hooks?: Partial<Hooks>;
    /** Runs after the migrations and before the first request. */
    start?(context: Context): unknown;
    jobs?: Job<never>[];
    personalData?: PersonalData;
    placeData?: PlaceData;
    reportTargets?: Partial<Record<ReportTargetType, ReportTarget>>;
}
