import type {Party} from '@sevenish/contract';
import type {SheetAction} from '../navigation/dialogs';
import {useDialogs} from '../navigation/useDialogs';
import {useBlocking} from './useBlocking';

export type MenuAction = SheetAction & {value(): unknown};

/** The action sheet for a person or a venue: the given actions, then Report and Block. */
export function usePartyMenu(): (party: Party & {blocked?: boolean}, ...actions: MenuAction[]) => Promise<void> {
    const dialogs = useDialogs();
    const {block, unblock} = useBlocking();
    return async (party, ...actions) => {
        const chosen = await dialogs.choose<MenuAction['value']>(party.name, [
            ...actions,
            party.blocked
                ? {title: 'Unblock', icon: 'account-check-outline', value: () => unblock(party)}
                : {title: 'Block', icon: 'cancel', destructive: true, value: () => block(party)},
        ]);
        await chosen?.();
    };
}
