import {isEqual} from 'es-toolkit';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {additionFor, type Outing} from '../../entities/calendarAdditions';
import {reload} from '../../services/api/keys';
import type {Outcome} from '../../services/calendar/createCalendarService';
import {CALENDAR_CHECKS} from '../../services/calendar/followOutings';
import {useDialogs} from '../navigation/useDialogs';
import {useScreenVisible} from '../navigation/useScreenVisible';
import {useServices} from '../useServices';

const GUIDANCE = {
    ios: 'In Settings, tap Calendars and choose Full Access. Then come back and try again.',
    android: 'In Settings, tap Permissions, then Calendar, and choose Allow. Then come back and try again.',
};

const RECEIPTS = {
    added: 'Added to your calendar.',
    present: 'This is already in your calendar.',
    updated: 'Your calendar is up to date.',
    removed: 'Removed from your calendar.',
};

function useTellOutcome(): (change: Promise<Outcome>) => void {
    const {notices, platform} = useServices();
    const {confirm} = useDialogs();

    async function offerSettings() {
        const message = GUIDANCE[platform.settings.os];
        if (await confirm({title: 'Allow calendar access', message, confirmTitle: 'Open Settings'})) {
            await platform.links.openPhoneSettings();
        }
    }

    const tell = (outcome: Outcome) => (outcome === 'denied' ? offerSettings() : notices.toast(RECEIPTS[outcome]));

    return change => {
        change.then(tell).catch((error: Error) => notices.toast(error.message));
    };
}

const FACES = {
    absent: {icon: 'calendar-plus', title: 'Add to calendar'},
    current: {icon: 'calendar-check', title: 'In your calendar'},
    outdated: {icon: 'calendar-refresh', title: 'Update calendar'},
} as const;

/** A button's props. It stays pressable once the entry is added, and then says so. */
export function useCalendarButton(outing: Outing) {
    const {calendar, queries} = useServices();
    const tellOutcome = useTellOutcome();
    const visible = useScreenVisible();
    const made = useStore(calendar.additions, additions => additionFor(additions, outing));
    const isAdded = made !== undefined;
    const news = made && !isEqual(made.missed ?? made.entry, outing.entry) ? JSON.stringify(outing.entry) : undefined;

    useEffect(() => {
        if (visible && isAdded) {
            void calendar.review();
        }
    }, [calendar, visible, isAdded]);

    // Either this screen or the calendar is out of date, so ask the server.
    useEffect(() => {
        if (news) {
            void reload(queries, CALENDAR_CHECKS[outing.kind]);
        }
    }, [queries, news, outing.kind]);

    const {icon, title} = made ? FACES[made.missed ? 'outdated' : 'current'] : FACES.absent;
    return {icon, title, label: `${title}: ${outing.entry.title}`, onPress: () => tellOutcome(calendar.save(outing))};
}

/** Undefined unless this app made an entry for that outing. */
export function useRemoveFromCalendar(id: string): (() => void) | undefined {
    const {calendar} = useServices();
    const tellOutcome = useTellOutcome();
    const made = useStore(calendar.additions, additions => additions.find(addition => addition.id === id));
    return made && (() => tellOutcome(calendar.remove(made)));
}
