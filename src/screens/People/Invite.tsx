import type {Invitation} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Loading from '../../components/Loading';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import SkeletonShape from '../../components/SkeletonShape';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PeopleRoutes} from '../../definitions/routes/People';
import {partyOf} from '../../entities/chatWording';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useOpenThread} from '../../hooks/chat/useOpenThread';
import {useInviteLink} from '../../hooks/friends/useInviteLink';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import {invalidate} from '../../services/api/keys';

const AVATAR_SIZE = 96;

const WORDING: Record<Invitation['relation'], {message: string; action: string}> = {
    none: {
        message: 'invited you to Sevenish. As friends, you can send each other places and plan dinners.',
        action: 'Send friend request',
    },
    requested: {message: 'has your request. You’ll be friends as soon as they accept it.', action: 'Done'},
    friends: {message: 'is your friend on Sevenish.', action: 'Send a message'},
    self: {
        message: 'This is your own invite link. Send it to someone you’d like to eat with.',
        action: 'Share your invite link',
    },
};

const styles = StyleSheet.create({
    inviter: {alignItems: 'center', gap: 16, paddingTop: 48, paddingBottom: 8},
    skeleton: {marginTop: 20},
    words: {gap: 6, maxWidth: '100%', width: 320},
    centered: {textAlign: 'center'},
});

export const options: ScreenOptions = {topBar: {title: 'Invite'}};

export default function Invite({code}: PeopleRoutes['People/Invite']) {
    const {queries} = useServices();
    const navigation = useNavigation();
    const invitation = useApiQuery('getInvitation', {code});
    const ownLink = useInviteLink();
    const {openThread, opening} = useOpenThread();
    const request = useApiMutation('answerInvitation', {
        onSettled: () => invalidate(queries, 'getInvitation', 'listFriendRequests', 'listFriends'),
    });

    const act = ({inviter, relation}: Invitation) =>
        ({
            none: () => request.mutate({code}),
            requested: navigation.close,
            friends: () => openThread(partyOf(inviter)),
            self: ownLink.share,
        })[relation]();

    const skeleton = (
        <Loading style={[styles.inviter, styles.skeleton]}>
            <SkeletonShape width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
            <SkeletonShape width={180} height={28} />
            <SkeletonShape width={260} height={16} />
        </Loading>
    );
    return (
        <>
            <OfflineBanner />
            <QueryState query={invitation} skeleton={skeleton}>
                {data => (
                    <ScrollPage padded>
                        <View style={styles.inviter}>
                            <Avatar person={data.inviter} size={AVATAR_SIZE} />
                            <View accessible aria-live="polite" style={styles.words}>
                                <Text variant="title" style={styles.centered}>
                                    {data.inviter.displayName}
                                </Text>
                                <Text color="muted" style={styles.centered}>
                                    {WORDING[data.relation].message}
                                </Text>
                            </View>
                        </View>
                        <Button
                            title={WORDING[data.relation].action}
                            busy={request.isPending || opening}
                            onPress={() => act(data)}
                        />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
