import {useInviteLink} from '../../hooks/friends/useInviteLink';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';
import IconAvatar from './IconAvatar';

export default function FindFriends() {
    const navigation = useNavigation();
    const invite = useInviteLink();
    return (
        <>
            <SectionHeader title="Add friends" />
            <MenuRow
                leading={<IconAvatar icon="account-plus-outline" />}
                title="Add by e-mail"
                subtitle="For friends who have Sevenish"
                onPress={() => navigation.openModal('People/AddFriend')}
            />
            <MenuRow
                leading={<IconAvatar icon="link-variant" />}
                title="Share your invite link"
                subtitle="For friends who don’t have it yet"
                accessory="export-variant"
                onPress={invite.share}
            />
            <MenuRow
                leading={<IconAvatar icon="qrcode" />}
                title="Show your QR code"
                subtitle="For friends at the same table"
                onPress={() => navigation.openViewer('Share/InviteCode')}
            />
        </>
    );
}
