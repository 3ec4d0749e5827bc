import {describeMealHours, isClosedThroughout} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {FoundPlace} from '../../features/plans';
import {Page} from '../../platform/html/Page';
import {AddPlaceForm} from './AddPlaceForm';
import {Footer} from './Footer';
import type {PartProps} from './partProps';
import {PlaceSummary} from './PlaceSummary';
import {Section} from './Section';

interface Props extends PartProps {
    q: string;
    found: FoundPlace[];
}

export function SuggestPage({path, plan, now, q, found, attempt}: Props): ReactElement {
    return (
        <Page title="Suggest a place" styles={['guest.css']}>
            <a className="action" href={`${path}/`}>
                ‹ Back to the plan
            </a>
            <form role="search" className="composer">
                <input
                    type="search"
                    name="q"
                    defaultValue={q}
                    aria-label="Search restaurants"
                    placeholder="Name, food or street"
                />
                <button>Search</button>
            </form>
            <Section id="found" title={plan.places[0] ? `Near ${plan.places[0].name}` : 'Places'}>
                {found.map(place => (
                    <div key={place.id} className="row">
                        <PlaceSummary place={place} hours={describeMealHours(place, plan, now)} />
                        {!isClosedThroughout(place.hoursByTime) && (
                            <AddPlaceForm path={path} plan={plan} place={place} />
                        )}
                    </div>
                ))}
                {found.length === 0 && (
                    <p className={attempt ? 'error' : 'muted'}>
                        {attempt?.refusal.message ?? 'Nothing nearby matches. Try fewer words, or a kind of food.'}
                    </p>
                )}
            </Section>
            <Footer places={found} />
        </Page>
    );
}
