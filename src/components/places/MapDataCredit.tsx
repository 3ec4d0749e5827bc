import {creditsFor, type Credited} from '@sevenish/contract';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import {TYPOGRAPHY} from '../../styles/typography';
import TextLink from '../TextLink';

interface Props {
    places?: readonly Credited[];
}

const useStyles = themedStyles(colors => ({
    credit: {
        ...TYPOGRAPHY.caption,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        textAlign: 'center',
        color: colors.muted,
    },
}));

/** Goes under anything that shows places, and credits the open data that they draw on. */
export default function MapDataCredit({places = []}: Props) {
    const styles = useStyles();
    const open = useOpenAddress();
    return creditsFor(places).map(({authors, address}) => (
        <TextLink key={address} title={`Place data © ${authors}`} onPress={() => open(address)} style={styles.credit} />
    ));
}
