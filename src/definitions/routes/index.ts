import type {AuthRoutes} from './Auth';
import type {ContributeRoutes} from './Contribute';
import type {CrewsRoutes} from './Crews';
import type {ExploreRoutes} from './Explore';
import type {HappeningRoutes} from './Happening';
import type {ListsRoutes} from './Lists';
import type {PeopleRoutes} from './People';
import type {PlacesRoutes} from './Places';
import type {PlansRoutes} from './Plans';
import type {SettingsRoutes} from './Settings';
import type {ShareRoutes} from './Share';
import type {TakeoutRoutes} from './Takeout';
import type {YouRoutes} from './You';

/** What each screen is opened with: ids and plain values, never an entity. */
export type RouteParameters = AuthRoutes &
    ContributeRoutes &
    CrewsRoutes &
    ExploreRoutes &
    HappeningRoutes &
    ListsRoutes &
    PeopleRoutes &
    PlacesRoutes &
    PlansRoutes &
    SettingsRoutes &
    ShareRoutes &
    TakeoutRoutes &
    YouRoutes;

export type Route = keyof RouteParameters;

export type Destination = {
    [R in Route]: RouteParameters[R] extends undefined
        ? {route: R; params?: undefined}
        : {route: R; params: RouteParameters[R]};
}[Route];
