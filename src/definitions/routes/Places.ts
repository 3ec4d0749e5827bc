export interface PlacesRoutes {
    'Places/Camera': {placeId: string};
    'Places/Show': {placeId: string};
}
