import type {Navigator, TabName} from '../../definitions/Navigator';
import type {Destination, Route, RouteParameters} from '../../definitions/routes';

type Open = <R extends Route>(
    route: R,
    ...params: RouteParameters[R] extends undefined ? [] : [params: RouteParameters[R]]
) => Promise<void>;

function opener(show: (destination: Destination) => Promise<void>): Open {
    return (route, ...[params]) => show({route, params} as Destination);
}

/** The navigation commands for one screen. */
export function createNavigation(navigator: Navigator, componentId: string) {
    const pushDestination = (destination: Destination) => navigator.push(componentId, destination);
    return {
        push: opener(pushDestination),
        /** For a screen that a link names. */
        pushDestination,
        /** For creating something: Cancel is on the left. */
        openModal: opener(destination => navigator.openModal(destination, 'Cancel')),
        /** For looking at something: Close is on the left. */
        openViewer: opener(destination => navigator.openModal(destination, 'Close')),
        close: () => navigator.close(componentId),
        showInTab: (tab: TabName, destination?: Destination) => navigator.showInTab(tab, destination),
    };
}
