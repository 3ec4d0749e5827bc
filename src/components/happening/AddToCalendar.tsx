import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Outing} from '../../entities/calendarAdditions';
import {useAddToCalendar} from '../../hooks/calendar/useCalendar';
import Button from '../Button';
import Notice from '../Notice';

interface Props extends Outing {
    compact?: boolean;
    style?: StyleProp<ViewStyle>;
}

const FACES = {
    absent: {icon: 'calendar-plus', title: 'Add to calendar'},
    current: {icon: 'calendar-check', title: 'In your calendar'},
    outdated: {icon: 'calendar-refresh', title: 'Update calendar'},
} as const;

const styles = StyleSheet.create({
    ownLine: {width: '100%'},
});

/** For a row that wraps. Stays pressable once added, so that an entry deleted in the calendar can be put back. */
export default function AddToCalendar({compact, style, ...outing}: Props) {
    const {state, save} = useAddToCalendar(outing);
    const {icon, title} = FACES[state];
    return (
        <>
            <Button
                kind="tinted"
                icon={icon}
                title={title}
                label={`${title}: ${outing.entry.title}`}
                compact={compact}
                style={style}
                onPress={save}
            />
            {state === 'outdated' && (
                <View style={styles.ownLine}>
                    <Notice rounded icon="calendar-alert" message="This changed, so your calendar is out of date." />
                </View>
            )}
        </>
    );
}
