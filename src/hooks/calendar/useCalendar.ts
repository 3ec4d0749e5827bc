import {isEqual} from 'es-toolkit';
import {useStore} from 'zustand';
import {additionFor, type Outing} from '../../entities/calendarAdditions';
import {invalidate} from '../../services/api/keys';
import type {Outcome} from '../../services/calendar/createCalendarService';
import {useDialogs} from '../navigation/useDialogs';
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
    const {notices, platform, queries} = useServices();
    const {confirm} = useDialogs();

    async function offerSettings() {
        const message = GUIDANCE[platform.settings.os];
        if (await confirm({title: 'Allow calendar access', message, confirmTitle: 'Open Settings'})) {
            await platform.links.openPhoneSettings();
        }
    }

    function tell(outcome: Outcome) {
        if (outcome === 'updated') {
            // Another screen's older copy of the event would offer to move the entry back.
            void invalidate(queries, 'listHappening', 'listComingPosts');
        }
        return outcome === 'denied' ? offerSettings() : notices.toast(RECEIPTS[outcome]);
    }

    return change => {
        change.then(tell).catch((error: Error) => notices.toast(error.message));
    };
}

export function useAddToCalendar(outing: Outing) {
    const {calendar} = useServices();
    const tellOutcome = useTellOutcome();
    const state = useStore(calendar.additions, additions => {
        const made = additionFor(additions, outing);
        if (!made) {
            return 'absent';
        }
        return isEqual(made.entry, outing.entry) ? 'current' : 'outdated';
    });
    return {state, save: () => tellOutcome(calendar.save(outing))} as const;
}

/** Undefined unless this app made an entry for that outing. */
export function useRemoveFromCalendar(id: string): (() => void) | undefined {
    const {calendar} = useServices();
    const tellOutcome = useTellOutcome();
    const made = useStore(calendar.additions, additions => additions.find(addition => addition.id === id));
    return made && (() => tellOutcome(calendar.remove(made)));
}
