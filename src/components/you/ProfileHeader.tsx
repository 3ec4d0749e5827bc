import {StyleSheet, View} from 'react-native';
import {useCramped} from '../../hooks/layout/useCramped';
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

const AVATAR_SIZE = 64;
const WIDTH_FOR_ONE_ROW = 300;

const useStyles = themedStyles(colors => ({
    header: {gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER},
    identity: {flexDirection: 'row', alignItems: 'center', gap: GUTTER},
    stacked: {flexDirection: 'column', alignItems: 'flex-start', gap: 4},
    words: {flexShrink: 1, maxWidth: '100%'},
    photo: {overflow: 'hidden', borderRadius: AVATAR_SIZE / 2},
    badge: {
        position: 'absolute',
        right: -4,
        bottom: -4,
        padding: 4,
        borderRadius: 20,
        borderWidth: 3,
        borderColor: colors.background,
        backgroundColor: colors.brand,
    },
    name: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6},
    nameText: {flexShrink: 1},
}));

export default function ProfileHeader() {
    const styles = useStyles();
    const navigation = useNavigation();
    const isCramped = useCramped(WIDTH_FOR_ONE_ROW);
    const me = useAccount();
    const {photo, change, discard} = useProfilePhoto();
    return (
        <View style={styles.header}>
            <View style={[styles.identity, isCramped && styles.stacked]}>
                <Touchable aria-label="Change profile photo" onPress={change}>
                    <Avatar person={me} size={AVATAR_SIZE} />
                    <View style={[StyleSheet.absoluteFill, styles.photo]}>
                        {photo && photo.state !== 'rejected' && <PhotoImage photo={photo} />}
                    </View>
                    <View style={styles.badge}>
                        <Icon name="camera" size={14} color="onBrand" />
                    </View>
                </Touchable>
                <View style={styles.words}>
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
