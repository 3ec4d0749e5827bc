import type {Person} from '@sevenish/contract';
import {partyOf} from '../../entities/chatWording';
import {useBlocking} from '../friends/useBlocking';
import type {MenuAction} from '../navigation/useMenu';
import {useReport} from './useReport';

/** What someone can do about another person's photo or rating. */
export function useReportActions(): (type: 'photo' | 'rating', id: string, author: Person | null) => MenuAction[] {
    const report = useReport();
    const {block} = useBlocking();
    const againstAuthor = (author: Person): MenuAction[] => [
        {title: `Report ${author.displayName}`, icon: 'account-alert-outline', value: () => report('user', author.id)},
        {title: `Block ${author.displayName}`, icon: 'cancel', destructive: true, value: () => block(partyOf(author))},
    ];
    return (type, id, author) => [
        {title: `Report ${type}`, icon: 'flag-outline', value: () => report(type, id)},
        ...(author ? againstAuthor(author) : []),
    ];
}
