import {mdiCalendarMonthOutline} from '@mdi/js';
import type {InputHTMLAttributes, ReactElement, ReactNode, TextareaHTMLAttributes} from 'react';
import {Field, Labelled, type ControlProps} from '../../platform/html/Field';
import {Icon} from '../../platform/html/Icon';
import {useField} from './Form';

interface Props {
    name: string;
    label: string;
    hint?: string;
}

/** Labels by value. */
type Options = Record<string, string>;

export const LINK_KEYBOARD = {inputMode: 'url', autoCapitalize: 'none', spellCheck: false} as const;

export function TextField(props: Props & InputHTMLAttributes<HTMLInputElement>): ReactElement {
    const {value, error} = useField(props.name);
    return <Field autoComplete="off" defaultValue={value} error={error} {...props} />;
}

export function TextArea({label, hint, ...area}: Props & TextareaHTMLAttributes<HTMLTextAreaElement>): ReactElement {
    const {value, error} = useField(area.name);
    const control = (props: ControlProps) => <textarea rows={3} defaultValue={value} {...props} {...area} />;
    return <Labelled label={label} hint={hint} error={error} control={control} />;
}

/** Takes a day in words, and offers the browser's calendar beside it. */
export function DateField({name, label, hint}: Props): ReactElement {
    const {value, error} = useField(name);
    const control = (props: ControlProps) => (
        <div className="date">
            <input name={name} defaultValue={value} autoComplete="off" {...props} />
            <Icon path={mdiCalendarMonthOutline} />
            <input type="date" tabIndex={-1} aria-hidden />
        </div>
    );
    return <Labelled label={label} hint={hint} error={error} control={control} />;
}

export function OptionList({options, blank}: {options: Options; blank?: string}): ReactElement {
    return (
        <>
            {blank && <option value="">{blank}</option>}
            {Object.entries(options).map(([value, label]) => (
                <option key={value} value={value}>
                    {label}
                </option>
            ))}
        </>
    );
}

export function Select({name, label, hint, ...list}: Props & {options: Options; blank?: string}): ReactElement {
    const {value, error} = useField(name);
    const control = (props: ControlProps) => (
        <select name={name} defaultValue={value} {...props}>
            <OptionList {...list} />
        </select>
    );
    return <Labelled label={label} hint={hint} error={error} control={control} />;
}

export function Checkbox({name, label}: Props): ReactElement {
    return (
        <label className="check">
            <input type="checkbox" name={name} defaultChecked={Boolean(useField(name).value)} />
            {label}
        </label>
    );
}

/** Several controls with one name and one error. */
export function Group({
    name,
    label,
    className,
    children,
}: Props & {className: string; children: ReactNode}): ReactElement {
    const {error} = useField(name);
    return (
        <fieldset className="field">
            <legend>{label}</legend>
            <div className={className}>{children}</div>
            {error && <p className="error">{error}</p>}
        </fieldset>
    );
}

interface ChipsProps extends Props {
    type: 'radio' | 'checkbox';
    options: Options;
    /** One below the other, for long labels. */
    stacked?: boolean;
}

export function Chips({type, options, stacked, ...group}: ChipsProps): ReactElement {
    const {chosen} = useField(group.name);
    return (
        <Group {...group} className={stacked ? 'chips stacked' : 'chips'}>
            {Object.entries(options).map(([value, label]) => (
                <label key={value}>
                    <input type={type} name={group.name} value={value} defaultChecked={chosen.includes(value)} />
                    {label}
                </label>
            ))}
        </Group>
    );
}
