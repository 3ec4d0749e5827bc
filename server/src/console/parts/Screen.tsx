import {mdiChevronLeft} from '@mdi/js';
import type {ReactElement, ReactNode} from 'react';
import {Icon} from '../../platform/html/Icon';
import {Document} from '../../platform/html/Page';
import {useFrame} from './frame';
import {Count} from './labels';
import {Sidebar} from './Sidebar';

interface Link {
    href: string;
    label: string;
}

interface Props {
    title: string;
    lead?: ReactNode;
    back?: Link;
    /** The page's main action, beside its title. */
    action?: Link;
    wide?: boolean;
    children: ReactNode;
}

function Result(): ReactNode {
    const {refusal, confirmation, requestContext} = useFrame();
    if (!refusal) {
        return (
            confirmation && (
                <p className="notice good" role="status">
                    {confirmation}
                </p>
            )
        );
    }
    return (
        <p className="notice refused" role="alert">
            {refusal.code === 'INVALID_INPUT' && <strong>Nothing was saved. </strong>}
            {refusal.message} {refusal.fields?.version && <a href={requestContext.page}>Open the current version</a>}
        </p>
    );
}

function HiddenPlaceNotice(): ReactNode {
    const {requestContext} = useFrame();
    const place = 'place' in requestContext && requestContext.place;
    const state = place && (place.status !== 'live' ? 'hidden' : place.closedForGood && 'closed for good');
    return state && <p className="notice">{`This place is ${state}, so diners can’t find it.`}</p>;
}

export function Screen({title, lead, back, action, wide, children}: Props): ReactElement {
    return (
        <Document title={title} styles={['console.css']} scripts={['console.js']}>
            <Sidebar />
            <main className={wide ? 'broad' : undefined}>
                {back && (
                    <a className="back" href={back.href}>
                        <Icon path={mdiChevronLeft} />
                        {back.label}
                    </a>
                )}
                <div className="heading">
                    <h1>{title}</h1>
                    {action && (
                        <a className="button" href={action.href}>
                            {action.label}
                        </a>
                    )}
                    {lead && <p>{lead}</p>}
                </div>
                <Result />
                <HiddenPlaceNotice />
                {children}
            </main>
        </Document>
    );
}

export function Tabs({tabs}: {tabs: (Link & {count?: number})[]}): ReactElement {
    const {path} = useFrame().requestContext.exchange.request;
    return (
        <nav className="tabs" aria-label="Lists">
            {tabs.map(({href, label, count}) => (
                <a key={href} href={href} aria-current={href === path ? 'page' : undefined}>
                    {label} <Count value={count} />
                </a>
            ))}
        </nav>
    );
}
