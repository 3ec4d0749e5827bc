import type {StyleProp, ViewStyle} from 'react-native';
import type {CalendarEntry} from '../../definitions/Calendar';
import {useAddToCalendar} from '../../services/calendar/useAddToCalendar';
import Button from '../Button';

interface Props {
    /** Of the post or plan which the entry stands for. */
    id: string;
    entry: CalendarEntry;
    compact?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** Stays pressable once added, so that an entry deleted in the calendar can be put back. */
export default function AddToCalendar({id, entry, compact, style}: Props) {
    const {added, add} = useAddToCalendar(id, entry);
    const title = added ? 'In your calendar' : 'Add to calendar';
    return (
        <Button
            kind="tinted"
            icon={added ? 'calendar-check' : 'calendar-plus'}
            title={title}
            label={`${title}: ${entry.title}`}
            compact={compact}
            style={style}
            onPress={add}
        />
    );
}
