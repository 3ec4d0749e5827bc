import {hoursWarnings, type PlaceHours} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER} from '../../styles/tokens';
import Notice from '../Notice';

interface Props {
    place: PlaceHours;
}

const styles = StyleSheet.create({frame: {paddingHorizontal: GUTTER, paddingBottom: 12}});

export default function HoursNotice({place}: Props) {
    const warnings = hoursWarnings(place, useMinute());
    const tone = place.closure === 'permanent' ? 'danger' : 'notice';
    return warnings.length === 0 ? null : (
        <View style={styles.frame}>
            <Notice rounded icon="calendar-alert" tone={tone} title={warnings.join('\n')} />
        </View>
    );
}
