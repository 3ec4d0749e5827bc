export interface ContributeRoutes {
    'Contribute/AddPlace': undefined;
    'Contribute/Claim': {placeId: string};
    'Contribute/Rate': {placeId: string};
    'Contribute/Survey': {placeId: string};
}
