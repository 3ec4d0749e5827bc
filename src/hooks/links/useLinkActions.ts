import {parseLink, type AppLink} from '@sevenish/contract';
import {uniqBy} from 'es-toolkit';
import {useCallback} from 'react';
import {linksIn} from '../../entities/messageLinks';
import {targetOf} from '../../factories/linkTarget';
import type {MenuAction} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';
import {useOpenAddress} from './useOpenAddress';

const MOST_LINKS = 5;
const SUBJECTS: Partial<Record<AppLink['kind'], string>> = {
    place: 'the place',
    invite: 'the invite',
    guest: 'the plan',
};

/** An action for each web address in a text. One of our own opens its screen over this one, so Back returns here. */
export function useLinkActions(): (text: string) => MenuAction[] {
    const {settings} = useServices().platform;
    const navigation = useNavigation();
    const openAddress = useOpenAddress();
    return useCallback(
        text =>
            uniqBy(linksIn(text), ({address}) => address)
                .slice(0, MOST_LINKS)
                .map(({address, host}, at, all) => {
                    const own = parseLink(address, settings.serverUrl);
                    const destination = targetOf(address, settings.serverUrl)?.destination;
                    const subject = (own && SUBJECTS[own.kind]) ?? host;
                    return {
                        title: all.length > 1 ? `Open link ${at + 1}, ${subject}` : `Open ${subject}`,
                        icon: destination ? 'arrow-right' : 'open-in-new',
                        value: () => (destination ? navigation.pushDestination(destination) : openAddress(address)),
                    };
                }),
        [navigation, settings, openAddress],
    );
}
