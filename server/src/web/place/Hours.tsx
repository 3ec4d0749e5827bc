import {mdiClockOutline} from '@mdi/js';
import {
    formatCheckedOn,
    happyHourLines,
    weekFromToday,
    WITHOUT_HOURS,
    type HoursLine,
    type Place,
} from '@sevenish/contract';
import {upperFirst} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Section} from '../guest/Section';
import {Line} from './Line';

function HoursLines({lines, className}: {lines: HoursLine[]; className: string}): ReactElement {
    return (
        <dl className={className}>
            {lines.map(({name, spans}) => (
                <div key={name}>
                    <dt>{name}</dt>
                    <dd className={spans.length > 0 ? undefined : 'muted'}>
                        {spans.map(upperFirst).join('\n') || 'Closed'}
                    </dd>
                </div>
            ))}
        </dl>
    );
}

export function Hours({place, now}: {place: Place; now: Date}): ReactElement {
    const happyHours = happyHourLines(place);
    return (
        <Section id="hours" title="Hours">
            {place.openState ? (
                <HoursLines className="hours week" lines={weekFromToday(place, now)} />
            ) : (
                <Line icon={mdiClockOutline} {...WITHOUT_HOURS[place.closure ?? 'unknown']} />
            )}
            {happyHours.length > 0 && (
                <>
                    <h3>Happy hour</h3>
                    <HoursLines className="hours" lines={happyHours} />
                </>
            )}
            {place.checkedOn && <p className="checked">{formatCheckedOn(place.checkedOn)}</p>}
        </Section>
    );
}
