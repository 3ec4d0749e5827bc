import {countOf} from '@sevenish/contract';
import MenuRow from '../../components/MenuRow';
import MyNeedsRow from '../../components/needs/MyNeedsRow';
import OfflineBanner from '../../components/OfflineBanner';
import UploadList from '../../components/photos/UploadList';
import ScrollPage from '../../components/ScrollPage';
import SectionHeader from '../../components/SectionHeader';
import SectionState from '../../components/SectionState';
import ProfileHeader from '../../components/you/ProfileHeader';
import Stats from '../../components/you/Stats';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useOffline} from '../../hooks/connection/useOffline';
import {useInviteLink} from '../../hooks/friends/useInviteLink';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useServices} from '../../hooks/useServices';
import {invalidate} from '../../services/api/keys';

export const options: ScreenOptions = {topBar: {title: 'You'}};

export default function Profile() {
    const {queries} = useServices();
    const {push, openViewer} = useNavigation();
    const stats = useApiQuery('getMyStats');
    const offline = useOffline();
    const invite = useInviteLink();
    useTopBar({right: [{id: 'settings', label: 'Settings', onPress: () => push('Settings/List')}]});

    return (
        <>
            <OfflineBanner />
            <ScrollPage
                onRefresh={() => invalidate(queries, 'getMyStats', 'getAccount', 'getProfilePhoto', 'getMyInvite')}>
                <ProfileHeader />
                <UploadList only={upload => !upload.place} />
                <SectionState query={{...stats, error: offline ? null : stats.error}} skeleton={<Stats />}>
                    {counts => <Stats counts={counts} />}
                </SectionState>
                <MenuRow icon="bookmark-outline" title="Saved places" onPress={() => push('You/Saved')} />
                <MenuRow
                    icon="format-list-bulleted"
                    title="Lists"
                    subtitle="Create, share or import"
                    onPress={() => push('Lists/All')}
                />
                <SectionHeader title="With friends" />
                <MenuRow
                    icon="account-plus-outline"
                    title="Invite link"
                    subtitle={invite.uses ? `Used ${countOf(invite.uses, 'time')}` : 'Bring a friend to Sevenish'}
                    accessory="export-variant"
                    onPress={invite.share}
                />
                <MenuRow icon="qrcode" title="My QR code" onPress={() => openViewer('Share/InviteCode')} />
                <MenuRow icon="history" title="Past plans" onPress={() => push('Plans/Past', {})} />
                <MyNeedsRow />
                <SectionHeader title="Contributions" />
                <MenuRow icon="star-outline" title="My ratings" onPress={() => push('You/Ratings')} />
                <MenuRow icon="image-multiple-outline" title="My photos" onPress={() => push('You/Photos')} />
                <MenuRow
                    icon="map-marker-plus-outline"
                    title="Places I added"
                    onPress={() => push('You/AddedPlaces')}
                />
                <MenuRow icon="pencil-outline" title="Edits I suggested" onPress={() => push('You/Edits')} />
            </ScrollPage>
        </>
    );
}
