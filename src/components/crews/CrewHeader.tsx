import type {Crew} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {namesIn} from '../../entities/crews';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccount} from '../../hooks/session/useAccount';
import {useColors} from '../../hooks/theme/useColors';
import Faces from '../Faces';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    crew: Crew;
}

const MOST_FACES = 5;

const styles = StyleSheet.create({
    header: {alignItems: 'center', gap: 8},
    line: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
    names: {flexShrink: 1, textAlign: 'center'},
});

export default function CrewHeader({crew}: Props) {
    const navigation = useNavigation();
    const colors = useColors();
    const names = namesIn(crew, useAccount().id);
    const shown = crew.members.filter(({blocked}) => !blocked).slice(0, MOST_FACES);
    return (
        <Touchable
            aria-label={`${names}. Show people`}
            onPress={() => navigation.push('Crews/Members', {crewId: crew.id})}
            style={styles.header}>
            <Faces people={shown} size={52} ring={colors.background} />
            <View style={styles.line}>
                <Text variant="secondary" style={styles.names}>
                    {names}
                </Text>
                <Icon name="chevron-right" size={18} color="muted" />
            </View>
        </Touchable>
    );
}
