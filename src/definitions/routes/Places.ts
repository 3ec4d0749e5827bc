export interface PlacesRoutes {
    'Places/Show': {placeId: string};
}
