import type {ReportTargetType} from '@sevenish/contract';

export interface ContributeRoutes {
    'Contribute/AddPlace': undefined;
    'Contribute/Claim': {placeId: string};
    /** Without a place, it pages through the person's own photos. */
    'Contribute/Photo': {photoId: string; placeId?: string};
    'Contribute/Photos': {placeId: string};
    'Contribute/Rate': {placeId: string};
    'Contribute/Ratings': {placeId: string};
    'Contribute/Report': {targetType: ReportTargetType; targetId: string};
    'Contribute/Survey': {placeId: string};
}
