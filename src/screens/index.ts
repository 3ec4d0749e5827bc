import type {RouteParameters} from '../definitions/routes';
import {authScreens} from './Auth/routes';
import {contributeScreens} from './Contribute/routes';
import {crewsScreens} from './Crews/routes';
import {exploreScreens} from './Explore/routes';
import {happeningScreens} from './Happening/routes';
import {listsScreens} from './Lists/routes';
import {peopleScreens} from './People/routes';
import {placesScreens} from './Places/routes';
import {plansScreens} from './Plans/routes';
import {settingsScreens} from './Settings/routes';
import {shareScreens} from './Share/routes';
import {takeoutScreens} from './Takeout/routes';
import {youScreens} from './You/routes';
import type {ScreenTable} from './ScreenTable';

export const SCREENS: ScreenTable<RouteParameters> = {
    ...authScreens,
    ...contributeScreens,
    ...crewsScreens,
    ...exploreScreens,
    ...happeningScreens,
    ...listsScreens,
    ...peopleScreens,
    ...placesScreens,
    ...plansScreens,
    ...settingsScreens,
    ...shareScreens,
    ...takeoutScreens,
    ...youScreens,
};
