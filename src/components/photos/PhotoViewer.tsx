import {ThemeProvider} from '@rneui/themed';
import type {Photo} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PagedQuery} from '../../hooks/api/usePagedQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useCurrentPhoto} from '../../hooks/photos/useCurrentPhoto';
import {usePhotoMenu} from '../../hooks/photos/usePhotoMenu';
import {THEMES} from '../../styles/theme';
import {FIXED_COLORS, PALETTES} from '../../styles/tokens';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import Loading from '../Loading';
import QueryState from '../QueryState';
import SkeletonShape from '../SkeletonShape';
import Text from '../Text';
import PhotoCaption from './PhotoCaption';
import PhotoPager from './PhotoPager';

interface Props {
    query: PagedQuery<Photo>;
    firstId: string;
}

const styles = StyleSheet.create({
    viewer: {flex: 1, justifyContent: 'center', backgroundColor: FIXED_COLORS.black},
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: 6,
        backgroundColor: PALETTES.dark.scrim,
    },
    top: {top: 0},
    bottom: {bottom: 0, paddingTop: 12},
});

/** Dark in either theme, so that the photo is the brightest thing on screen. */
export default function PhotoViewer({query, firstId}: Props) {
    const {top, bottom} = useSafeAreaInsets();
    const navigation = useNavigation();
    const showMenu = usePhotoMenu();
    const {photo, index, count, turnTo} = useCurrentPhoto(query, firstId);
    const skeleton = (
        <Loading>
            <SkeletonShape height={280} radius={0} />
        </Loading>
    );
    const missing =
        query.hasMore && !query.moreFailed ? (
            skeleton
        ) : (
            <EmptyState icon="image-off-outline" title="This photo is no longer here" />
        );
    return (
        <ThemeProvider theme={THEMES.dark}>
            <View style={styles.viewer}>
                <QueryState query={query} skeleton={skeleton}>
                    {photos => (photo ? <PhotoPager photos={photos} index={index} onTurn={turnTo} /> : missing)}
                </QueryState>
                <View style={[styles.bar, styles.top, {paddingTop: top}]}>
                    <IconButton icon="close" label="Close" color="text" onPress={navigation.close} />
                    {photo && (
                        <>
                            <Text variant="bodyBold">{`${index + 1} of ${count}${query.hasMore ? '+' : ''}`}</Text>
                            <IconButton
                                icon="dots-horizontal"
                                label="Photo options"
                                color="text"
                                onPress={() => showMenu(photo)}
                            />
                        </>
                    )}
                </View>
                {photo && (
                    <View style={[styles.bar, styles.bottom, {paddingBottom: bottom + 12}]}>
                        <IconButton
                            icon="chevron-left"
                            label="Previous photo"
                            color="text"
                            disabled={index === 0}
                            onPress={() => turnTo(index - 1)}
                        />
                        <PhotoCaption photo={photo} />
                        <IconButton
                            icon="chevron-right"
                            label="Next photo"
                            color="text"
                            disabled={index === count - 1}
                            onPress={() => turnTo(index + 1)}
                        />
                    </View>
                )}
            </View>
        </ThemeProvider>
    );
}
