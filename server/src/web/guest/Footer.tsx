import {ACCOUNT_PAGES, type PlaceCard} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Credits} from '../Credits';
import {StoreLinks} from '../StoreLinks';

export function Footer({places, forMember}: {places: PlaceCard[]; forMember?: boolean}): ReactElement {
    return (
        <footer id="footer" className="muted">
            <p>
                {forMember
                    ? 'This link stops working a day after the meal, or when you leave the plan.'
                    : 'Your name, answers, needs and messages are erased a day after the meal. We keep a copy of any reported message.'}{' '}
                <a href={ACCOUNT_PAGES.privacy}>Privacy</a>
            </p>
            <StoreLinks />
            <Credits places={places} />
        </footer>
    );
}
