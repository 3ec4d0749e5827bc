import {StyleSheet, View} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useProfilePhoto} from '../../hooks/photos/useProfilePhoto';
import {useAccount} from '../../hooks/session/useAccount';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Notice from '../Notice';
import PhotoImage from '../photos/PhotoImage';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';

const AVATAR_SIZE = 96;

const useStyles = themedStyles(colors => ({
    header: {gap: 8, paddingHorizontal: GUTTER, paddingTop: 24},
    identity: {alignItems: 'center', gap: 4},
    photo: {overflow: 'hidden', borderRadius: AVATAR_SIZE / 2},
    badge: {
        position: 'absolute',
        right: -4,
        bottom: -4,
        padding: 6,
        borderRadius: 20,
        borderWidth: 3,
        borderColor: colors.background,
        backgroundColor: colors.brand,
    },
    name: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 26, paddingVertical: 6},
    nameText: {flexShrink: 1, textAlign: 'center'},
}));

export default function ProfileHeader() {
    const styles = useStyles();
    const navigation = useNavigation();
    const me = useAccount();
    const {photo, change, discard} = useProfilePhoto();
    return (
        <View style={styles.header}>
            <View style={styles.identity}>
                <Touchable aria-label="Change profile photo" onPress={change}>
                    <Avatar person={me} size={AVATAR_SIZE} />
                    <View style={[StyleSheet.absoluteFill, styles.photo]}>
                        {photo && photo.state !== 'rejected' && <PhotoImage photo={photo} />}
                    </View>
                    <View style={styles.badge}>
                        <Icon name="camera" size={16} color="onBrand" />
                    </View>
                </Touchable>
                <Touchable
                    aria-label={`Edit name, ${me.displayName}`}
                    onPress={() => navigation.openModal('You/EditName')}
                    style={styles.name}>
                    <Text variant="title" style={styles.nameText}>
                        {me.displayName}
                    </Text>
                    <Icon name="pencil-outline" size={18} color="muted" />
                </Touchable>
                {photo?.state === 'pending' && <StatusLabel title="Photo pending review" tone="notice" />}
            </View>
            {photo?.rejectionReason ? (
                <Notice
                    rounded
                    tone="danger"
                    title={me.photoUrl ? 'Your new photo wasn’t approved' : 'Your photo wasn’t approved'}
                    message={photo.rejectionReason}
                    action={{title: 'Dismiss', onPress: discard}}
                />
            ) : null}
        </View>
    );
}
