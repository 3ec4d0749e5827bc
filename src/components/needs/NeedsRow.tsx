import {formatNeeds, hasNeeds, NO_NEEDS, type Needs} from '@sevenish/contract';
import {View} from 'react-native';
import {KINDS_OF_NEED} from '../../entities/needsWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAskForNeeds, useMyNeeds} from '../../hooks/needs/useMyNeeds';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Icon from '../Icon';
import MenuRow from '../MenuRow';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';

interface Props {
    /** The needs that are applied to this plan or crew. */
    applied: Needs | null;
    /** Called with the phone's needs, or with none when they are withdrawn. */
    onChange(needs: Needs): void;
    busy?: boolean;
    /** The person can't come, so whatever they applied doesn't count. */
    absent?: boolean;
}

const CAVEAT = 'Anonymous, but others may guess';

const useStyles = themedStyles(colors => ({
    row: {paddingHorizontal: GUTTER, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.line},
    summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
    words: {flex: 1},
    control: {marginLeft: 'auto'},
}));

/** Applies the person's needs to a plan or a crew with one tap, and withdraws them with another. */
export default function NeedsRow({applied, onChange, busy, absent}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const onPhone = useMyNeeds();
    const askForNeeds = useAskForNeeds(onChange);
    const isApplied = applied !== null && hasNeeds(applied);
    const summary = formatNeeds(isApplied ? applied : onPhone);
    if (!summary) {
        return <MenuRow icon="lock-outline" title="Add your needs" subtitle={KINDS_OF_NEED} onPress={askForNeeds} />;
    }
    const counting = absent ? 'Your needs apply if you come' : 'Your needs apply here';
    const [title, deed] = isApplied ? [counting, 'Withdraw'] : ['Use your needs here?', 'Apply'];
    const button = (
        <Button
            compact
            kind={isApplied ? 'tinted' : 'primary'}
            title={deed}
            label={`${deed} your needs`}
            busy={busy}
            onPress={() => onChange(isApplied ? NO_NEEDS : onPhone)}
        />
    );
    return (
        <WithAside aside={<View style={styles.control}>{button}</View>} room={170} style={styles.row}>
            <Touchable
                aria-label={`${title}, ${summary}, ${CAVEAT}. Change them`}
                onPress={() => (isApplied ? askForNeeds() : navigation.openModal('Plans/Needs', {}))}
                style={styles.summary}>
                <Icon name="lock-outline" />
                <View style={styles.words}>
                    <Text>{title}</Text>
                    <Text variant="secondaryBold" color="brand">
                        {`${summary}\u00a0`}
                        <Icon name="pencil-outline" size={14} />
                    </Text>
                    <Text variant="caption" color="muted">
                        {CAVEAT}
                    </Text>
                </View>
            </Touchable>
        </WithAside>
    );
}
