import {useId, type InputHTMLAttributes, type ReactElement} from 'react';

export interface ControlProps {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string | undefined;
}

interface Caption {
    label: string;
    hint?: string;
    error?: string;
}

/** Any control with its label above and its error, or else its hint, below. */
export function Labelled({
    label,
    hint,
    error,
    control,
}: Caption & {control(props: ControlProps): ReactElement}): ReactElement {
    const id = useId();
    const note = error ?? hint;
    return (
        <div className="field">
            <label htmlFor={id}>{label}</label>
            {control({id, 'aria-invalid': Boolean(error), 'aria-describedby': note && `${id}-note`})}
            {note && (
                <p id={`${id}-note`} className={error ? 'error' : 'hint'} role={error && 'alert'}>
                    {note}
                </p>
            )}
        </div>
    );
}

export function Field({label, hint, error, ...input}: Caption & InputHTMLAttributes<HTMLInputElement>): ReactElement {
    const control = (props: ControlProps) => <input {...props} {...input} />;
    return <Labelled label={label} hint={hint} error={error} control={control} />;
}
