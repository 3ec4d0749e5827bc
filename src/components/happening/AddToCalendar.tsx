import type {Outing} from '../../entities/calendarAdditions';
import {useCalendarButton} from '../../hooks/calendar/useCalendar';
import Button from '../Button';

export default function AddToCalendar(outing: Outing) {
    return <Button compact kind="tinted" {...useCalendarButton(outing)} />;
}
