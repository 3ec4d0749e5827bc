import type {ReportTargetType} from '@sevenish/contract';
import {useCallback} from 'react';
import {useNavigation} from '../navigation/useNavigation';

/** Opens the one report sheet, for any type of thing. */
export function useReport(): (targetType: ReportTargetType, targetId: string) => void {
    const navigation = useNavigation();
    return useCallback(
        (targetType, targetId) => {
            void navigation.openModal('Contribute/Report', {targetType, targetId});
        },
        [navigation],
    );
}
