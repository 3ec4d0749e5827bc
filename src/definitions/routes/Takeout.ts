export interface TakeoutRoutes {
    'Takeout/Import': Record<string, never>;
    'Takeout/Retry': {listId: string};
}
