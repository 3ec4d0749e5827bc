import {ACCOUNT_PAGES, type PlaceCard} from '@sevenish/contract';
import type {ReactElement} from 'react';

export function Footer({places}: {places: PlaceCard[]}): ReactElement {
    return (
        <footer id="footer" className="muted">
            <p>
                A guest’s name, answers and messages are erased a day after the meal.{' '}
                <a href={ACCOUNT_PAGES.privacy}>Privacy</a>
            </p>
            {places.some(({fromOsm}) => fromOsm) && (
                <a href="https://www.openstreetmap.org/copyright">Place data © OpenStreetMap contributors</a>
            )}
        </footer>
    );
}
