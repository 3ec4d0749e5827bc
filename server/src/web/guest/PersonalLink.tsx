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
                    <strong>Your personal link</strong> opens your answers in any browser. Don’t share it.
                </label>
                <div className="composer">
                    <input id="personal-link" value={url} readOnly />
                    <button id="copy" type="button" className="quiet">
                        Copy
                    </button>
                </div>
                {appLink && (
                    <p className="details">
                        Have Sevenish? <a href={appLink}>Join as yourself in the app</a> and keep your answers.
                    </p>
                )}
            </div>
        </Section>
    );
}
