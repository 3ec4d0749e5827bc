import {ACCOUNT_PAGES, creditsFor, type PlaceCard} from '@sevenish/contract';
import type {ReactElement} from 'react';

export function Footer({places}: {places: PlaceCard[]}): ReactElement {
    return (
        <footer id="footer" className="muted">
            <p>
                A guest’s name, answers, needs and messages are erased a day after the meal, but for a reported message.{' '}
                <a href={ACCOUNT_PAGES.privacy}>Privacy</a>
            </p>
            {creditsFor(places).map(({authors, address}) => (
                <p key={address}>
                    <a href={address}>Place data © {authors}</a>
                </p>
            ))}
        </footer>
    );
}
