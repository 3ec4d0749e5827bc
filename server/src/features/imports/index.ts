import type {Feature} from '../../platform/feature';

export {COLUMNS, type ColumnNames} from './formats/columns';
export {readPosition} from './formats/coordinates';
export {importFile} from './importService';
export {describeReport} from './report';
export {UnreadableFile} from './sourceRecord';

/** Runs from the admin command, so it adds nothing to a running server. */
export const imports: Feature = {};
