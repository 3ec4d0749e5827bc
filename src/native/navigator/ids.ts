import type {TabName} from '../../definitions/Navigator';

const FIRST_SCREEN = '/first';

export const TABS_ID = 'tabs';

export const stackOfTab = (tab: TabName) => `${TABS_ID}/${tab}`;

export const firstScreenOfModal = (stackId: string) => stackId + FIRST_SCREEN;

export const isFirstScreenOfModal = (componentId: string) => componentId.endsWith(FIRST_SCREEN);
