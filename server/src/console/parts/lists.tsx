import {mdiCheckAll, mdiChevronRight, mdiPageLast} from '@mdi/js';
import type {Page} from '@sevenish/contract';
import {Fragment, type ReactElement, type ReactNode} from 'react';
import {Icon} from '../../platform/html/Icon';
import {useFrame} from './frame';

export function Empty({
    icon = mdiCheckAll,
    title,
    children,
}: {
    icon?: string;
    title: string;
    children: ReactNode;
}): ReactElement {
    return (
        <div className="empty">
            <Icon path={icon} />
            <h2>{title}</h2>
            <p>{children}</p>
        </div>
    );
}

interface PagerProps {
    page: Page<unknown>;
    first?: string;
    next?: string;
}

export function Pager({page, first = 'First page', next = 'Next page'}: PagerProps): ReactElement | null {
    const {context, exchange, paging} = useFrame().requestContext;
    function link(label: string, cursor?: string) {
        const url = new URL(exchange.request.originalUrl, context.settings.PUBLIC_URL);
        url.searchParams.delete('cursor');
        if (cursor) {
            url.searchParams.set('cursor', cursor);
        }
        return (
            <a className="button quiet" href={url.pathname + url.search}>
                {label}
            </a>
        );
    }
    return paging.cursor || page.nextCursor ? (
        <nav className="pager" aria-label="Pages">
            {paging.cursor && link(first)}
            {page.nextCursor && link(next, page.nextCursor)}
        </nav>
    ) : null;
}

interface PagedProps extends PagerProps {
    empty: ReactElement;
    children: ReactNode;
}

/** One page of a list. `empty` is shown only on the first page. */
export function Paged({empty, children, ...pager}: PagedProps): ReactElement {
    const nothing = useFrame().requestContext.paging.cursor ? (
        <Empty icon={mdiPageLast} title="This is the end of the list">
            Anything you skipped is on the earlier pages.
        </Empty>
    ) : (
        empty
    );
    return (
        <>
            {pager.page.items.length > 0 ? children : nothing}
            <Pager {...pager} />
        </>
    );
}

interface ListProps<T> {
    page: Page<T>;
    look: 'rows' | 'cards' | 'photos';
    empty: ReactElement;
    children(item: T): ReactElement;
}

export function PagedList<T extends {id: string}>({page, look, empty, children}: ListProps<T>): ReactElement {
    return (
        <Paged page={page} empty={empty}>
            <ul className={look}>
                {page.items.map(item => (
                    <Fragment key={item.id}>{children(item)}</Fragment>
                ))}
            </ul>
        </Paged>
    );
}

interface RowProps {
    href: string;
    title: string;
    subtitle?: ReactNode;
    icon?: string;
    /** Shown at the row's end. */
    children?: ReactNode;
}

export function Row({href, title, subtitle, icon, children}: RowProps): ReactElement {
    return (
        <li>
            <a className="row" href={href}>
                {icon && <Icon path={icon} />}
                <span className="words">
                    <strong>{title}</strong> {subtitle && <small>{subtitle}</small>}
                </span>
                {children}
                <Icon path={mdiChevronRight} />
            </a>
        </li>
    );
}

/** Labelled values. Those that are empty are left out. */
export function Facts({facts}: {facts: Record<string, ReactNode>}): ReactElement {
    return (
        <dl className="facts">
            {Object.entries(facts)
                .filter(([, value]) => value)
                .map(([label, value]) => (
                    <Fragment key={label}>
                        <dt>{label}</dt>
                        <dd>{value}</dd>
                    </Fragment>
                ))}
        </dl>
    );
}
