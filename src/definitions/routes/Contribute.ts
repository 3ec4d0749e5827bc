import type {ReportTargetType} from '@sevenish/contract';
import type {EditSubject} from '../../entities/editForm';

export interface ContributeRoutes {
    'Contribute/AddPlace': undefined;
    'Contribute/Claim': {placeId: string};
    'Contribute/Edit': {placeId: string; subject: EditSubject};
    /** Without a place, it pages through the person's own photos. */
    'Contribute/Photo': {photoId: string; placeId?: string};
    'Contribute/Photos': {placeId: string};
    'Contribute/Rate': {placeId: string};
    'Contribute/Ratings': {placeId: string};
    'Contribute/Report': {targetType: ReportTargetType; targetId: string};
    'Contribute/Survey': {placeId: string};
}
