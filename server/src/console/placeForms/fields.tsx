import {
    CUISINE_LABELS,
    formatPriceLevel,
    PLACE_LIMITS,
    PRICE_LEVELS,
    questionOn,
    TOPICS,
    WEEKDAY_NAMES,
    type Area,
} from '@sevenish/contract';
import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Group, LINK_KEYBOARD, OptionList, Select, TextArea, TextField} from '../parts/fields';
import {useField} from '../parts/Form';

const PRICES = Object.fromEntries(PRICE_LEVELS.map(level => [level, formatPriceLevel(level)]));
const FROM_MONDAY = [...WEEKDAY_NAMES.slice(1), WEEKDAY_NAMES[0]];

function Cuisines(): ReactElement {
    const {chosen} = useField('cuisines');
    return (
        <Group name="cuisines" label="Cuisines, the main one first" className="slots">
            {range(PLACE_LIMITS.cuisines).map(slot => (
                <select key={slot} name="cuisines" aria-label={`Cuisine ${slot + 1}`} defaultValue={chosen[slot]}>
                    <OptionList options={CUISINE_LABELS} blank="None" />
                </select>
            ))}
        </Group>
    );
}

function FactAnswers(): ReactElement {
    const {chosen} = useField('facts');
    return (
        <Group name="facts" label="Good to know" className="answers">
            {TOPICS.map(questionOn).map(({title, answers}) => (
                <label key={title}>
                    {title}
                    <select name="facts" defaultValue={answers.find(([fact]) => chosen.includes(fact))?.[0]}>
                        <OptionList options={Object.fromEntries(answers)} blank="Not known" />
                    </select>
                </label>
            ))}
        </Group>
    );
}

export function BasicsFields(): ReactElement {
    return (
        <>
            <TextField name="name" label="Name" />
            <TextField name="address" label="Address" />
            <Cuisines />
            <Select name="priceLevel" label="Price" options={PRICES} blank="Not known" />
            <FactAnswers />
        </>
    );
}

interface WeekProps {
    /** `prefix` and `label` distinguish these fields from another week's in the same form. */
    prefix?: string;
    label?: string;
    /** What an empty day means. */
    empty: string;
    children: string;
}

export function WeekFields({prefix = '', label, empty, children}: WeekProps): ReactElement {
    return (
        <div className="hours">
            <p className="hint">{children}</p>
            {FROM_MONDAY.map(day => (
                <TextField
                    key={day}
                    name={prefix + day}
                    label={day}
                    aria-label={label && `${label} on ${day}`}
                    placeholder={empty}
                />
            ))}
            <button type="button" className="plain" data-copy-hours>
                {label ? `Copy Monday’s ${label.toLowerCase()} to every day` : 'Copy Monday to every day'}
            </button>
        </div>
    );
}

export function HoursFields(): ReactElement {
    return (
        <WeekFields empty="Closed">
            For example 11:30am–2:30pm, 5pm–1am. Leave a day empty if it’s closed. If every day is empty, the hours show
            as unknown.
        </WeekFields>
    );
}

export function ContactFields(): ReactElement {
    return (
        <>
            <TextField name="contactPhone" label="Phone number" type="tel" />
            <TextField name="website" label="Website" {...LINK_KEYBOARD} />
            <TextArea
                name="socials"
                label="Social links"
                hint={`Up to ${PLACE_LIMITS.socials}, one on each line, such as instagram.com/yourplace.`}
                rows={PLACE_LIMITS.socials}
                {...LINK_KEYBOARD}
            />
        </>
    );
}

export function LinksFields(): ReactElement {
    return (
        <>
            <TextField name="menuUrl" label="Menu link" hint="A web page or a PDF." {...LINK_KEYBOARD} />
            <TextField
                name="cameraStreamUrl"
                label="Camera link"
                hint="The address of the video stream itself, which usually ends in .m3u8."
                {...LINK_KEYBOARD}
            />
        </>
    );
}

export function AreaSelect({areas, blank}: {areas: Area[]; blank?: string}): ReactElement {
    const options = Object.fromEntries(areas.map(({id, name}) => [id, name]));
    return <Select name="areaId" label="Area" options={options} blank={blank} />;
}

export function PositionFields({areas}: {areas: Area[]}): ReactElement {
    return (
        <div className="pair">
            <TextField name="position" label="Position" hint="Latitude, longitude" />
            <AreaSelect areas={areas} blank="The one at this position" />
        </div>
    );
}
