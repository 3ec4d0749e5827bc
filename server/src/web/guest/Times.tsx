import {formatTimeChoice} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PartProps} from './partProps';
import {Section} from './Section';

export function Times({path, plan, now}: PartProps): ReactElement {
    const noneSuits = plan.hasAnsweredTimes && plan.times.every(({suitsMe}) => !suitsMe);
    return (
        <Section id="when" title="When can you make it?">
            <div className="times">
                {plan.times.map(time => (
                    <form key={time.startsAt} id={time.startsAt} method="post" action={path} data-sends="answer">
                        <input type="hidden" name="time" value={time.startsAt} />
                        <button
                            id={`suits-${time.startsAt}`}
                            name="suits"
                            value={String(!time.suitsMe)}
                            aria-pressed={time.suitsMe}>
                            <strong>{formatTimeChoice(time, now)}</strong> <span>{`${time.count} can`}</span>
                        </button>
                    </form>
                ))}
                <form id="no-time" method="post" action={path} data-sends="answer">
                    <button id="suits-none" name="suits" value="false" aria-pressed={noneSuits}>
                        <strong>None of these</strong>
                    </button>
                </form>
            </div>
        </Section>
    );
}
