import {clamp, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Checkbox, Chips, DateField, TextField} from '../parts/fields';
import {useField} from '../parts/Form';
import {WeekFields} from '../placeForms/fields';
import {PUBLIC_HOLIDAYS} from './dayWording';
import {MAX_LINES, TRADING_LABELS} from './form';

function Line({index}: {index: number}): ReactElement {
    const isHolidays = useField(`days${index}`).value === PUBLIC_HOLIDAYS;
    return (
        <div className="special-day" role="group" aria-label={`Line ${index + 1}`}>
            <TextField name={`days${index}`} label="Dates" placeholder="Add dates" />
            <TextField
                name={`hours${index}`}
                label="Hours"
                placeholder={isHolidays ? 'As usual' : 'Times, or “closed”'}
            />
            <Checkbox name={`yearly${index}`} label="Every year" />
        </div>
    );
}

export function AllHoursFields(): ReactElement {
    const lineCount = clamp(parseInt(useField('lines').value, 10) || 0, 1, MAX_LINES);
    return (
        <>
            <h2>The usual week</h2>
            <WeekFields empty="Closed">
                For example 11:30am–2:30pm, 5pm–1am, or “from 5pm” with no closing time. Leave a day empty if it’s
                closed. If every day is empty, the hours show as unknown.
            </WeekFields>

            <h2>Holidays, dates and seasons</h2>
            <p className="hint">
                Such as Dec 25, Aug 1–15, Good Friday, last Monday of May, or “May–Sep, Fri–Sun”. If two lines cover the
                same day, a date overrides a season. Otherwise the lower line is used. Clear a line to remove it.
            </p>
            <input type="hidden" name="lines" value={lineCount} />
            {range(lineCount).map(index => (
                <Line key={index} index={index} />
            ))}

            <h2>Happy hour</h2>
            <WeekFields prefix="happy" label="Happy hour" empty="None">
                Diners see it beside your name while it runs, and can search for it.
            </WeekFields>

            <h2>Closing</h2>
            <div className="trading">
                <Chips name="trading" label="The place is" type="radio" options={TRADING_LABELS} />
                <div data-for="paused">
                    <DateField
                        name="reopensOn"
                        label="Closed until"
                        hint="The day on which it opens again. Leave it empty if that isn’t known yet."
                    />
                </div>
                <p data-for="closed" className="hint">
                    It leaves search and Happening, and plans that go there are told. Saved places and old links say
                    “Closed for good”. You can undo this here.
                </p>
            </div>
        </>
    );
}
