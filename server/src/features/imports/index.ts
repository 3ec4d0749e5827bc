import type {Feature} from '../../platform/feature';
import {placeData} from './placeData';

export {COLUMNS, type ColumnNames} from './formats/columns';
export {readPosition} from './formats/coordinates';
export {importFile} from './importService';
export {describeReport} from './report';
export {UnreadableFile} from './sourceRecord';

export const imports: Feature = {placeData};
