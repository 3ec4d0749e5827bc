import {DateTime} from 'luxon';
import type {DatePickerProps} from '../../definitions/Views';

type Values = Pick<DatePickerProps, 'mode' | 'value' | 'min' | 'max'>;

// The pickers use Dates in the phone's zone. Noon and mid-January avoid every daylight saving change.
function toInstant(mode: Values['mode'], text: string): Date {
    return DateTime.fromISO(mode === 'date' ? `${text}T12:00` : `2020-01-15T${text}`).toJSDate();
}

export function toPickerValues({mode, value, min, max}: Values) {
    return {
        mode,
        value: toInstant(mode, value),
        minimumDate: min ? toInstant(mode, min) : undefined,
        maximumDate: max ? toInstant(mode, max) : undefined,
    };
}

/** Keeps to the limits, which Android's clock face ignores. */
export function fromPickerValue(picked: Date, {mode, min, max}: Values): string {
    const text = DateTime.fromJSDate(picked)
        .setLocale('en-US')
        .toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
    if (min && text < min) {
        return min;
    }
    return max && text > max ? max : text;
}
