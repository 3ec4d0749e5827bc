import {planLink} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Section} from './Section';

export function MemberNote({name, planId}: {name: string; planId: string}): ReactElement {
    return (
        <Section id="you" title={`You’re here as ${name}`}>
            <div className="row">
                <p className="details">
                    Whoever has this link can answer for you in this plan, so keep it to yourself. The chat, and who
                    else is coming, are in the app.
                </p>
                <a className="button quiet" href={planLink(planId)}>
                    Open in Sevenish
                </a>
            </div>
        </Section>
    );
}
