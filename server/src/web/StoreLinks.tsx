import {mdiApple, mdiGooglePlay} from '@mdi/js';
import {use, type ReactElement} from 'react';
import {Icon} from '../platform/html/Icon';
import {PageLocals} from '../platform/html/Page';

/** A button for each store whose address the operator has set. */
export function StoreLinks(): ReactElement | false {
    const {stores} = use(PageLocals);
    const links = [
        {name: 'App Store', icon: mdiApple, address: stores?.APP_STORE_URL},
        {name: 'Google Play', icon: mdiGooglePlay, address: stores?.PLAY_STORE_URL},
    ].filter(({address}) => address);
    return (
        links.length > 0 && (
            <nav className="stores" aria-label="Get Sevenish">
                {links.map(({name, icon, address}) => (
                    <a key={name} className="button quiet" href={address} rel="noreferrer">
                        <Icon path={icon} />
                        {name}
                    </a>
                ))}
            </nav>
        )
    );
}
