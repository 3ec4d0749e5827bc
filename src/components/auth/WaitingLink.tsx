import {browserPathOf, parseLink} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {useServices} from '../../hooks/useServices';
import {FIXED_COLORS} from '../../styles/tokens';
import Text from '../Text';
import TextLink from '../TextLink';

const ON_THE_WEB = {
    guest: {
        title: 'You’re invited to a meal',
        advice: 'Sign in to join the plan.',
        action: 'Answer as a guest instead',
    },
    place: {title: 'Someone sent you a place', advice: 'Sign in to open it.', action: 'See it in the browser instead'},
};

const styles = StyleSheet.create({
    words: {marginTop: 28, maxWidth: '100%'},
    title: {fontSize: 20, lineHeight: 28, textAlign: 'center', color: FIXED_COLORS.amber},
    advice: {textAlign: 'center', color: FIXED_COLORS.haze},
    action: {textAlign: 'center', color: FIXED_COLORS.white},
});

/** Says where the link that opened the app leads, and offers its web page, which needs no account. */
export default function WaitingLink() {
    const {links, platform} = useServices();
    const openAddress = useOpenAddress();
    const {value: code} = useStore(links.heldInviteCode.store);
    const {value: url} = useStore(links.heldLink.store);
    const {data: inviter} = useApiQuery('getInviter', code ? {code} : skipToken, {meta: {persist: false}});

    const link = parseLink(url ?? '', platform.settings.serverUrl);
    const page = (link?.kind === 'guest' || link?.kind === 'place') && {
        ...ON_THE_WEB[link.kind],
        path: browserPathOf(link.kind, link.id),
    };
    const words = inviter
        ? {title: `${inviter.firstName} invited you`, advice: 'Sign in to add them as a friend.'}
        : page;

    function leaveFor(path: string) {
        links.heldLink.take();
        openAddress(path);
    }

    return (
        <>
            {words && (
                <View accessible aria-live="polite" style={styles.words}>
                    <Text variant="title" style={styles.title}>
                        {words.title}
                    </Text>
                    <Text style={styles.advice}>{words.advice}</Text>
                </View>
            )}
            {page && <TextLink title={page.action} style={styles.action} onPress={() => leaveFor(page.path)} />}
        </>
    );
}
