import type {FeedItem, ReportTargetType} from '@sevenish/contract';
import {useMenu, type MenuAction} from '../navigation/useMenu';
import {useReport} from '../reports/useReport';

const ORDINALS = ['first', 'second', 'third'];

export function useItemMenu(): (item: Pick<FeedItem, 'id' | 'kind' | 'title' | 'photos'>) => void {
    const showMenu = useMenu();
    const report = useReport();
    const action = (title: string, type: ReportTargetType, id: string, subtitle?: string): MenuAction => ({
        title,
        subtitle,
        icon: 'flag-outline',
        value: () => report(type, id),
    });

    return ({id, kind, title, photos = []}) => {
        if (kind === 'sponsored') {
            showMenu(title, [action('Report ad', 'ad', id, 'Ads are chosen by area, never by who you are.')]);
        } else if (kind === 'photos') {
            const nameOf = (index: number) => (photos.length > 1 ? `the ${ORDINALS[index]} photo` : 'photo');
            showMenu(
                title,
                photos.map((photo, index) => action(`Report ${nameOf(index)}`, 'photo', photo.id)),
            );
        } else {
            showMenu(title, [action('Report post', 'post', id)]);
        }
    };
}
