import type {ReactElement} from 'react';
import {Section} from './Section';

interface Props {
    name: string;
    url: string;
    /** Undefined once nobody can join any more. */
    appLink: string | undefined;
}

export function PersonalLink({name, url, appLink}: Props): ReactElement {
    return (
        <Section id="you" title={`You’re here as ${name}`}>
            <div className="row">
                <label htmlFor="personal-link" className="details">
                    <strong>Your personal link</strong> brings your answers back in any browser. Keep it to yourself.
                </label>
                <div className="composer">
                    <input id="personal-link" value={url} readOnly />
                    <button id="copy" type="button" className="quiet">
                        Copy
                    </button>
                </div>
                {appLink && (
                    <p className="details">
                        Have Sevenish? <a href={appLink}>Join as yourself in the app</a>, and your answers come along.
                    </p>
                )}
            </div>
        </Section>
    );
}
