import type {Feature} from '../../platform/feature';
import {keepAreaWithLivePlaces} from './editing/editRules';
import {placeData} from './merging/mergeService';
import {followMerges} from './merging/oldIds';
import {personalData} from './personalData';
import {refreshAfterImport} from './refreshQueries';
import {placeReportTarget} from './reportTarget';
import {handlers} from './routes';
import {rebuildIfOutdated, rebuildOutdatedRows} from './searchRow/reindexService';

export {priceOf} from './cards/cardFacts';
export {CARD_COLUMNS, cardsByIds, schedulesByIds, toPlaceCard, type CardRow} from './cards/cardQueries';
export {timedFields} from './cards/openStates';
export {toPhotoSummary, type StoredPhoto} from './cards/photoQueries';
export {cardPage, listWithPlaces, type ItemAtPlace} from './cards/splicedCards';
export {
    createPlace,
    createPlaces,
    deletePendingPlaces,
    insertPlaces,
    updatePlace,
    updatePlaces,
    type NewPlaceRow,
    type PlaceChanges,
} from './editing/editQueries';
export {beginEdit, withCheckDate, type PlaceEdit} from './editing/editRules';
export {sourceOf, withBlanksFilled} from './editing/fieldSources';
export {findPlaces, placeFinderSchema} from './editing/finderService';
export {editAnyPlace, getAnyPlace, STATUS_LABELS} from './editing/moderatorService';
export {editOwnPlace, getOwnPlace, listOwnPlaces} from './editing/ownerService';
export {releasePlaces} from './editing/ownership';
export {holidayCountryAt} from './hours/holidays';
export {readSchedule, scheduleOf} from './hours/schedules';
export {lockPlaces} from './lockQueries';
export {listLookalikes, mergePlaces} from './merging/mergeService';
export {areNamesakes, findNamesakes, NAMESAKE_METERS, stripsRound, type NamedPoint} from './namesakes/namesakeQueries';
export {isSameName, sharedPart} from './namesakes/sameName';
export {requireOwner, requireTier, type Owner} from './permissions';
export {
    ownerIsActiveColumn,
    placeNotFound,
    placesAddedBy,
    placesByIds,
    placesWithHours,
    requireLivePlace,
    requirePlaceWithHours,
    type PlaceWithHours,
} from './placeQueries';
export {getPlace} from './placeService';
export {
    ratingFigures,
    recountRatings,
    refreshOutdatedPlaces,
    refreshSearchRows,
    STAR_COUNTS_COLUMN,
} from './refreshQueries';
export {copyOfPlace} from './reportTarget';
export {comparePlaces, LIKENESS, likenessOf, type Listing} from './samePlace/comparePlaces';
export {Lookalikes, placesRound, type Neighbour} from './samePlace/lookalikes';
export {reindex} from './searchRow/reindexService';
export {describeSource, isTable, OSM_SOURCE, outranks, OVERTURE_SOURCE, type DataSource} from './sources';
export type {PlaceRow, StoredCard} from './tables';

export const places: Feature = {
    handlers,
    start: context => Promise.all([rebuildIfOutdated(context), followMerges(context)]),
    jobs: [rebuildOutdatedRows, refreshAfterImport],
    hooks: {areaChanged: keepAreaWithLivePlaces},
    personalData,
    placeData,
    reportTargets: {place: placeReportTarget},
};
