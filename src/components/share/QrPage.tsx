import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useColors} from '../../hooks/theme/useColors';
import {FIXED_COLORS, GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Loading from '../Loading';
import OfflineBanner from '../OfflineBanner';
import QueryState from '../QueryState';
import ScrollPage from '../ScrollPage';
import SkeletonShape from '../SkeletonShape';
import Text from '../Text';
import QrCode from './QrCode';

interface Props {
    link: {data: {url: string} | undefined; error: unknown; refetch(): unknown};
    title: string | undefined;
    advice: string;
    /** Who has used the link so far. */
    note?: string;
    onShare(): void;
}

const LARGEST_SIDE = 300;
const CORNER = 24;
const BORDER = 2;

const styles = StyleSheet.create({
    middle: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20},
    words: {width: '100%', maxWidth: LARGEST_SIDE, gap: 6},
    centred: {textAlign: 'center'},
    // Dark on white in either theme, since many cameras can't read an inverted code.
    ground: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER,
        borderWidth: BORDER,
        backgroundColor: FIXED_COLORS.white,
    },
});

/** A link as a QR code, for someone at the same table to scan. */
export default function QrPage({link, title, advice, note, onShare}: Props) {
    const side = Math.min(LARGEST_SIDE, useWindowDimensions().width - 2 * GUTTER);
    const frame = {width: side, height: side, borderColor: useColors().line};
    const skeleton = (
        <View style={styles.middle}>
            <Loading>
                <SkeletonShape width={side} height={side} radius={CORNER} />
            </Loading>
        </View>
    );
    return (
        <>
            <OfflineBanner />
            <QueryState query={link} skeleton={skeleton}>
                {({url}) => (
                    <ScrollPage padded>
                        <View style={styles.middle}>
                            <View accessible role="img" aria-label="QR code" style={[styles.ground, frame]}>
                                <QrCode text={url} side={side - 2 * BORDER} />
                            </View>
                            <View style={styles.words}>
                                <Text variant="title" style={styles.centred}>
                                    {title}
                                </Text>
                                <Text color="muted" style={styles.centred}>
                                    {advice}
                                </Text>
                                <Text aria-live="polite" variant="secondaryBold" color="open" style={styles.centred}>
                                    {note}
                                </Text>
                            </View>
                        </View>
                        <Button kind="tinted" icon="export-variant" title="Share the link" onPress={onShare} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
