import {View} from 'react-native';
import {useInviteLink} from '../../hooks/friends/useInviteLink';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Button from '../Button';
import Text from '../Text';

const useStyles = themedStyles(colors => ({
    offer: {gap: 12, padding: GUTTER, borderRadius: RADIUS, borderWidth: 1, borderColor: colors.line},
    words: {gap: 4},
}));

/** What to do about an address that has no account. */
export default function InviteOffer() {
    const styles = useStyles();
    const invite = useInviteLink();
    return (
        <View style={styles.offer}>
            <View accessible role="alert" aria-live="polite" style={styles.words}>
                <Text variant="rowTitle">No account has that address</Text>
                <Text variant="secondary">
                    Send them your invite link instead. It also works if they signed up with another address.
                </Text>
            </View>
            <Button kind="tinted" icon="export-variant" title="Share your invite link" onPress={invite.share} />
        </View>
    );
}
