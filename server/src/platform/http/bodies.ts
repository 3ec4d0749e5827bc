import {promisify} from 'node:util';
import {Refusal} from '@sevenish/contract';
import {isString, pickBy} from 'es-toolkit';
import express, {type Request} from 'express';
import multer from 'multer';
import type {Context} from '../context';
import {reserveUntilAnswered} from './capacity';
import type {Exchange} from './endpoints';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_UPLOAD_MEGABYTES = 15;
const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1_000_000;

const parseJson = promisify(express.json({limit: MAX_BODY_BYTES, type: () => true}));
const uploads = multer({limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024}});

/** Middleware for the web pages' forms. */
export const formBody = express.urlencoded({extended: false, limit: MAX_BODY_BYTES});

/** What `formBody` read, without any field that was sent twice. */
export function formFields(request: Request): Partial<Record<string, string>> {
    return pickBy({...(request.body as object | undefined)}, isString);
}

export function readJsonBody({request, response}: Exchange): Promise<void> {
    return parseJson(request, response);
}

/** Reads a multipart request: its fields into `request.body`, and the part named `field` into `request.file`. */
export async function readUpload(context: Context, field: string, {request, response}: Exchange): Promise<void> {
    // Multer would wait for ever on a request that has already broken off.
    if (response.closed) {
        throw Refusal.ofField(field, 'The upload broke off. Please send it again.');
    }
    const declaredBytes = Number(request.headers['content-length'] ?? Infinity);
    reserveUntilAnswered(context, response, 'uploadBytes', Math.min(declaredBytes, MAX_UPLOAD_BYTES));
    try {
        await promisify(uploads.single(field))(request, response);
    } catch (error) {
        throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
            ? new Refusal('TOO_LARGE', `A photo can be at most ${MAX_UPLOAD_MEGABYTES} MB.`)
            : Refusal.ofField(field, `The upload could not be read. Send one file, in the part named “${field}”.`);
    }
}

export function uploadedBytes({request}: Exchange): Buffer {
    if (!request.file) {
        throw Refusal.ofField('photo', 'Choose a photo to upload.');
    }
    return request.file.buffer;
}
