import type {Feature} from '../../platform/feature';
import {forgetFingerprints, placeData} from './placeData';

export {COLUMNS, type ColumnNames} from './formats/columns';
export {readPosition} from './formats/coordinates';
export {importFile} from './importService';
export {describeReport} from './report';
export {UnreadableFile} from './sourceRecord';

export const imports: Feature = {
    placeData,
    // The owner's phone number and website go with them, and the imported ones may then return.
    hooks: {ownerRemoved: (_context, trx, placeId) => forgetFingerprints(trx, placeId)},
};
