import {mdiLockOutline} from '@mdi/js';
import {maxBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Icon} from '../../platform/html/Icon';
import {Brand} from '../../platform/html/Page';
import {CONSOLE_PATH} from '../../platform/http/addresses';
import {SIGN_OUT_PATH} from '../paths';
import {Action} from './Form';
import {useFrame} from './frame';
import {Count} from './labels';

function Navigation(): ReactElement {
    const {menu, requestContext} = useFrame();
    const leadingHere = menu
        .flatMap(({links}) => links)
        .filter(({href}) => requestContext.exchange.request.path.startsWith(href));
    const current = maxBy(leadingHere, ({href}) => href.length);
    return (
        <nav aria-label="Sections" className={'place' in requestContext ? 'wide-only' : undefined}>
            {menu.map(({title, links}, index) => (
                <div key={index}>
                    {title && <p>{title}</p>}
                    {links.map(link => (
                        <a key={link.href} href={link.href} aria-current={link === current ? 'page' : undefined}>
                            <Icon path={link.icon} />
                            <span>{link.label}</span>
                            <Count value={link.count} />
                            {link.locked && <Icon path={mdiLockOutline} />}
                        </a>
                    ))}
                </div>
            ))}
        </nav>
    );
}

export function Sidebar(): ReactElement {
    const {menu, requestContext} = useFrame();
    return (
        <header className="sidebar">
            <a href={CONSOLE_PATH}>
                <Brand />
            </a>
            {menu.length > 0 && <Navigation />}
            <div className="visitor">
                <span className="wide-only">{requestContext.actor.email}</span>
                <Action to={SIGN_OUT_PATH} label="Sign out" look="plain" />
            </div>
        </header>
    );
}
