import {planLink} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Section} from './Section';

export function MemberNote({name, planId}: {name: string; planId: string}): ReactElement {
    return (
        <Section id="you" title={`You’re here as ${name}`}>
            <div className="row">
                <p className="details">
                    Anyone with this link can answer for you, so don’t share it. Open the app to chat and see who’s
                    coming.
                </p>
                <a className="button quiet" href={planLink(planId)}>
                    Open in Sevenish
                </a>
            </div>
        </Section>
    );
}
