import {formatHeadcount, formatRsvp, PLAN_LIMITS, RSVP_ANSWERS, RSVP_LABELS, type Rsvp} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PartProps} from './partProps';
import {Section} from './Section';
import {Segments} from './Segments';

function Extras({path, rsvp: {answer, extra}}: {path: string; rsvp: Rsvp}): ReactElement {
    return (
        <form id="extras" method="post" action={path} className="extras" data-sends="answer">
            <input type="hidden" name="answer" value={answer} />
            <span>Bringing anyone?</span>
            <button
                id="fewer"
                className="quiet"
                name="extra"
                value={extra - 1}
                disabled={extra === 0}
                aria-label="One fewer">
                −
            </button>
            <output aria-label="Extra people">{extra}</output>
            <button
                id="more"
                className="quiet"
                name="extra"
                value={extra + 1}
                disabled={extra === PLAN_LIMITS.extra}
                aria-label="One more">
                +
            </button>
        </form>
    );
}

export function Headcount({path, plan, inside}: PartProps): ReactElement {
    const {myRsvp} = plan;
    const groups = RSVP_ANSWERS.map(answer => ({
        answer,
        names: (inside?.people ?? [])
            .filter(({rsvp}) => rsvp?.answer === answer)
            .map(({name, rsvp}) => (rsvp?.extra ? `${name} +${rsvp.extra}` : name)),
    }));
    return (
        <Section id="who" title="Are you coming?">
            <div className="row">
                <form id="rsvp" method="post" action={path} data-sends="answer">
                    <input type="hidden" name="extra" value={myRsvp?.extra ?? 0} />
                    <Segments
                        id="rsvp"
                        name="answer"
                        label="Your answer"
                        choices={{...RSVP_LABELS, ...(myRsvp && {[myRsvp.answer]: formatRsvp(myRsvp)})}}
                        chosen={myRsvp?.answer}
                    />
                </form>
                {myRsvp && myRsvp.answer !== 'no' && <Extras path={path} rsvp={myRsvp} />}
                <div id="headcount">
                    <strong>{formatHeadcount(plan)}</strong>
                    {groups.map(
                        ({answer, names}) =>
                            names.length > 0 && (
                                <p key={answer} className="details">{`${RSVP_LABELS[answer]}: ${names.join(', ')}`}</p>
                            ),
                    )}
                </div>
            </div>
        </Section>
    );
}
