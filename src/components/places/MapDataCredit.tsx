import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import {TYPOGRAPHY} from '../../styles/typography';
import TextLink from '../TextLink';

const COPYRIGHT_PAGE = 'https://www.openstreetmap.org/copyright';

const useStyles = themedStyles(colors => ({
    credit: {...TYPOGRAPHY.caption, paddingHorizontal: GUTTER, textAlign: 'center', color: colors.muted},
}));

/** Goes under anything that shows a place whose card says `fromOsm`. */
export default function MapDataCredit() {
    const styles = useStyles();
    const open = useOpenAddress();
    return (
        <TextLink
            title="Place data © OpenStreetMap contributors"
            onPress={() => open(COPYRIGHT_PAGE)}
            style={styles.credit}
        />
    );
}
