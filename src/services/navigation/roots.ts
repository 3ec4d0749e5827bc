import type {Tab} from '../../definitions/Navigator';
import type {Core} from '../createCore';

const TABS: readonly Tab[] = [
    {name: 'Explore', icon: 'map-search-outline', root: {route: 'Explore/Browse'}},
    {name: 'Happening', icon: 'calendar-star', root: {route: 'Happening/Feed'}},
    {name: 'People', icon: 'account-multiple-outline', root: {route: 'People/List'}},
    {name: 'You', icon: 'account-circle-outline', root: {route: 'You/Profile'}},
];

const LONE_SCREENS = {restoring: 'Auth/Restore', signedOut: 'Auth/Welcome', onboarding: 'Auth/Onboarding'} as const;

/** Keeps the navigator's root in step with the session. */
export function followSession({platform: {navigator}, session, links}: Core): void {
    let launched = false;

    async function showRoot() {
        const {stage} = session.store.getState();
        links.setTabsShowing(false);
        if (stage === 'signedIn') {
            await navigator.showTabs(TABS);
            links.setTabsShowing(session.store.getState().stage === 'signedIn');
        } else {
            await navigator.showAlone({route: LONE_SCREENS[stage]});
        }
    }

    session.store.subscribe(({stage}, before) => launched && stage !== before.stage && showRoot());
    navigator.onLaunch(() => {
        launched = true;
        void showRoot();
    });
}
