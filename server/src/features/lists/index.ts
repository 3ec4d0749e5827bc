import type {Feature} from '../../platform/feature';
import {reviewListsLater, reviewListsWithPlaces} from './entries/takedownService';
import {leaveEachOthersLists} from './members/memberService';
import {personalData} from './personalData';
import {placeData} from './placeData';
import {listReports, noteReports} from './reportTargets';
import {handlers} from './routes';

export {entriesAddedBy, listedPlaceIdsNear, savedPlaceIds} from './entries/entryQueries';
export {changeCrewList, createCrewList, deleteCrewList} from './members/crewListService';

export const lists: Feature = {
    handlers,
    hooks: {friendshipEnded: leaveEachOthersLists, placeStatusesChanged: reviewListsLater},
    jobs: [reviewListsWithPlaces],
    personalData,
    placeData,
    reportTargets: {list: listReports, note: noteReports},
};
