import type {Response} from 'express';
import {createContext, use, type ReactElement, type ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import {sendWhole} from '../http/compress';
import type {Settings} from '../settings';
import {PreviewTags, type PreviewCard} from './PreviewTags';

interface Locals {
    /** The card's title is also the document's title, because some chat apps read only that. */
    card?: PreviewCard;
    stores?: Pick<Settings, 'APP_STORE_URL' | 'PLAY_STORE_URL'>;
}

/** What routes have put in `response.locals`, for any part of the page. */
export const PageLocals = createContext<Locals>({});

interface Props {
    title: string;
    /** Files of server/public that this page needs besides site.css. */
    styles?: string[];
    scripts?: string[];
    children: ReactNode;
}

export function Document({title, styles = [], scripts = [], children}: Props): ReactElement {
    const {card} = use(PageLocals);
    return (
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta name="robots" content="noindex" />
                <title>{`${card?.title ?? title} · Sevenish`}</title>
                {card && <PreviewTags {...card} />}
                <link rel="icon" href="/static/logo.svg" />
                {['site.css', ...styles].map(file => (
                    <link key={file} rel="stylesheet" href={`/static/${file}`} />
                ))}
                {scripts.map(file => (
                    <script key={file} type="module" src={`/static/${file}`} />
                ))}
            </head>
            <body>{children}</body>
        </html>
    );
}

export function Brand(): ReactElement {
    return (
        <span className="brand">
            <img src="/static/logo.svg" alt="" width={36} height={36} />
            Sevenish
        </span>
    );
}

/** One narrow column under the logo, with the title as its heading. */
export function Page({children, ...head}: Props): ReactElement {
    return (
        <Document {...head}>
            <header className="column">
                <Brand />
            </header>
            <main className="column">
                <h1>{head.title}</h1>
                {children}
            </main>
        </Document>
    );
}

export function sendPage(response: Response, page: ReactElement): void {
    const {card, stores}: Locals = response.locals;
    const locals = {stores, card: response.statusCode === 404 ? undefined : card};
    const markup = renderToStaticMarkup(<PageLocals value={locals}>{page}</PageLocals>);
    sendWhole(response, 'text/html', `<!doctype html>${markup}`);
}
