import {useState} from 'react';
import type {DatePickerProps} from '../../../src/definitions/Views';
import {showModally} from '../showModally';

export default function DatePicker({mode, title, value, min, max, onPick, onCancel}: DatePickerProps) {
    const [picked, setPicked] = useState(value);
    return (
        <dialog className="date-picker" aria-label={title} ref={showModally} onCancel={() => onCancel()}>
            <form action={() => onPick(picked)}>
                <div className="top-bar">
                    <button type="button" onClick={() => onCancel()}>
                        Cancel
                    </button>
                    <span className="title">{title}</span>
                    <button className="right">Done</button>
                </div>
                <input
                    required
                    type={mode}
                    aria-label={mode === 'date' ? 'Date' : 'Time'}
                    min={min}
                    max={max}
                    value={picked}
                    onChange={({target}) => setPicked(target.value)}
                />
            </form>
        </dialog>
    );
}
