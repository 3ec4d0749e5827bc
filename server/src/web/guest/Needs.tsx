import {
    ALLERGY_WARNING,
    formatCeiling,
    GUESSING_WARNING,
    NEED_LABELS,
    NEED_TOPICS,
    NO_NEEDS,
    PRICE_CEILINGS,
    PRICE_LEVELS,
} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {PartProps} from './partProps';
import {Section} from './Section';

const ANY_PRICE = PRICE_LEVELS.length;

/** Each tap is saved at once. Tapping again undoes it. */
export function Needs({path, plan}: PartProps): ReactElement {
    const {amenities, maxPrice} = plan.myNeeds ?? NO_NEEDS;
    const sending = {method: 'post', action: path, 'data-sends': 'need'};
    return (
        <Section id="needs" title="Any needs?">
            <div className="row">
                <div role="group" aria-label="Food and access" className="pills">
                    {NEED_TOPICS.map(need => (
                        <form key={need} id={`need-${need}`} {...sending}>
                            <input type="hidden" name="need" value={need} />
                            <button
                                id={`needed-${need}`}
                                name="needed"
                                value={String(!amenities.includes(need))}
                                aria-pressed={amenities.includes(need)}>
                                {NEED_LABELS[need]}
                            </button>
                        </form>
                    ))}
                </div>
                <form id="ceiling" aria-label="Price" className="pills" {...sending}>
                    {PRICE_CEILINGS.map(ceiling => (
                        <button
                            key={ceiling}
                            id={`ceiling-${ceiling}`}
                            name="maxPrice"
                            value={ceiling === maxPrice ? ANY_PRICE : ceiling}
                            aria-pressed={ceiling === maxPrice}>
                            {formatCeiling(ceiling)}
                        </button>
                    ))}
                </form>
                <p className="details">{GUESSING_WARNING}</p>
                <p className="details">{ALLERGY_WARNING}</p>
            </div>
        </Section>
    );
}
