import {useStore} from 'zustand';
import type {CalendarEntry} from '../../definitions/Calendar';
import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';
import {calendarKey} from './createCalendarService';

const GUIDANCE = {
    ios: 'In Settings, tap Calendars and choose Full Access. Then come back and add it again.',
    android: 'In Settings, tap Permissions, then Calendar, and choose Allow. Then come back and add it again.',
};

const RECEIPTS = {added: 'Added to your calendar.', present: 'This is already in your calendar.'};

/** `id` is that of the post or plan which the entry stands for. */
export function useAddToCalendar(id: string, entry: CalendarEntry) {
    const {calendar, notices, platform} = useServices();
    const {confirm} = useDialogs();
    const key = calendarKey(id, entry);
    const added = useStore(calendar.additions, additions => key in additions);

    async function offerSettings() {
        const message = GUIDANCE[platform.settings.os];
        if (await confirm({title: 'Allow calendar access', message, confirmTitle: 'Open Settings'})) {
            await platform.links.openPhoneSettings();
        }
    }

    async function add() {
        const outcome = await calendar.add(key, entry);
        return outcome === 'denied' ? offerSettings() : notices.toast(RECEIPTS[outcome]);
    }

    return {added, add: () => add().catch((error: Error) => notices.toast(error.message))};
}
