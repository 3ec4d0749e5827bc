import {skipToken} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useServices} from '../../hooks/useServices';
import {FIXED_COLORS} from '../../styles/tokens';
import Text from '../Text';

const styles = StyleSheet.create({
    words: {marginTop: 28, maxWidth: '100%'},
    inviter: {fontSize: 20, lineHeight: 28, textAlign: 'center', color: FIXED_COLORS.amber},
    advice: {textAlign: 'center', color: FIXED_COLORS.haze},
});

/** Shows nothing unless an invite waits and the server knows whose it is. */
export default function InvitedBy() {
    const {links} = useServices();
    const code = useStore(links.invite.store, state => state.code);
    const {data} = useApiQuery('getInviter', code ? {code} : skipToken, {meta: {persist: false}});
    return (
        data && (
            <View accessible aria-live="polite" style={styles.words}>
                <Text variant="title" style={styles.inviter}>
                    {`${data.firstName} invited you`}
                </Text>
                <Text style={styles.advice}>Sign in to add them as a friend.</Text>
            </View>
        )
    );
}
