import type {ReactElement} from 'react';

interface Props {
    /** Distinguishes these buttons from others with the same name. */
    id: string;
    name: string;
    label: string;
    /** Each value with its label. */
    choices: Record<string, string>;
    chosen: string | null | undefined;
}

/** A row of buttons, each of which sends its form. */
export function Segments({id, name, label, choices, chosen}: Props): ReactElement {
    return (
        <div role="group" aria-label={label} className="segments">
            {Object.entries(choices).map(([value, words]) => (
                <button key={value} id={`${value}-${id}`} name={name} value={value} aria-pressed={value === chosen}>
                    {words}
                </button>
            ))}
        </div>
    );
}
