import type {Response} from 'express';
import type {ReactElement, ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';

interface Props {
    title: string;
    /** Files of server/public that this page needs besides site.css. */
    styles?: string[];
    scripts?: string[];
    children: ReactNode;
}

export function Document({title, styles = [], scripts = [], children}: Props): ReactElement {
    return (
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta name="robots" content="noindex" />
                <title>{`${title} · Sevenish`}</title>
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
    response.type('html').send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
