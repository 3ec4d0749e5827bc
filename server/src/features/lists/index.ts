import type {Feature} from '../../platform/feature';
import {leaveEachOthersLists} from './members/memberService';
import {personalData} from './personalData';
import {followPlaces, placeData} from './placeData';
import {listReports, noteReports} from './reportTargets';
import {handlers} from './routes';

export {entriesAddedBy, listedPlaceIdsNear, savedPlaceIds} from './entries/entryQueries';
export {listsOf, requireList} from './listQueries';
export {changeCrewList, createCrewList, deleteCrewList} from './members/crewListService';

export const lists: Feature = {
    handlers,
    hooks: {friendshipEnded: leaveEachOthersLists, placesChanged: followPlaces},
    personalData,
    placeData,
    reportTargets: {list: listReports, note: noteReports},
};
