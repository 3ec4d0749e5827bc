import type {Handlers} from '../../platform/http/endpoints';
import {exportList} from './entries/csvService';
import {editListName, putListPlace, removeListName, removeListPlace} from './entries/entryService';
import {addListEntries} from './entries/importService';
import {getListedPlaces, getListPins, listListNames, listListPlaces} from './entries/readingService';
import {createList, deleteList, renameList} from './listService';
import {addListMember, removeListMember} from './members/memberService';
import {listSavedPlaces, savePlace, unsavePlace} from './savedPlaceService';
import {getList, listLists} from './summaryService';

export const handlers: Partial<Handlers> = {
    savePlace,
    unsavePlace,
    listSavedPlaces,
    getListedPlaces,
    listLists,
    createList,
    getList,
    renameList,
    deleteList,
    listListPlaces,
    getListPins,
    putListPlace,
    removeListPlace,
    listListNames,
    editListName,
    removeListName,
    addListEntries,
    addListMember,
    removeListMember,
    exportList,
};
