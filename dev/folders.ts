import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = resolve(fileURLToPath(import.meta.url), '../..');

/** The app's bundle for the browser tests. */
export const BUNDLE_FOLDER = join(ROOT, '.dev/bundle');

export const mediaFolderOf = (database: string) => join(ROOT, '.dev', `media-${encodeURIComponent(database)}`);
