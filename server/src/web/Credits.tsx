import {creditsFor, type Credited} from '@sevenish/contract';
import type {ReactElement} from 'react';

export function Credits({places}: {places: Credited[]}): ReactElement[] {
    return creditsFor(places).map(({authors, address}) => (
        <p key={address}>
            <a href={address}>Place data © {authors}</a>
        </p>
    ));
}
