import type {Crew} from '@sevenish/contract';
import {View} from 'react-native';
import {crewmatesOf} from '../../entities/crews';
import {useAccount} from '../../hooks/session/useAccount';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Avatar from '../Avatar';
import IconAvatar from '../people/IconAvatar';

interface Props {
    crew: Crew;
}

const FACE = 28;

const useStyles = themedStyles(colors => ({
    pair: {width: 44, height: 44},
    front: {
        position: 'absolute',
        right: -3,
        bottom: -3,
        borderRadius: FACE,
        borderWidth: 2,
        borderColor: colors.background,
    },
}));

/** Two members' faces in the space of one avatar. */
export default function CrewAvatar({crew}: Props) {
    const styles = useStyles();
    const me = useAccount();
    const [first, second = me] = crewmatesOf(crew, me.id);
    return first ? (
        <View style={styles.pair}>
            <Avatar person={first} size={FACE} />
            <View style={styles.front}>
                <Avatar person={second} size={FACE} />
            </View>
        </View>
    ) : (
        <IconAvatar icon="account-group-outline" />
    );
}
