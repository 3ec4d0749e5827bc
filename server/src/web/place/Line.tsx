import {mdiChevronRight} from '@mdi/js';
import type {ReactElement} from 'react';
import {Icon} from '../../platform/html/Icon';

interface Props {
    icon: string;
    title: string;
    subtitle?: string;
    href?: string;
}

/** A divided row, as in the app. */
export function Line({icon, title, subtitle, href}: Props): ReactElement {
    const content = (
        <>
            <Icon path={icon} />
            <span>
                {title} {subtitle && <small>{subtitle}</small>}
            </span>
        </>
    );
    return href ? (
        <a className="line" href={href} rel="noreferrer nofollow">
            {content}
            <Icon path={mdiChevronRight} />
        </a>
    ) : (
        <p className="line">{content}</p>
    );
}
