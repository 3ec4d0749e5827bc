import type {ReactElement} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import {WHY_MAILED, type Letter, type LetterRow} from './Letter';
import {DARK_STYLES, STYLES} from './letterStyles';

function Link({url, children}: {url: string; children: string}): ReactElement {
    return (
        <a href={url} className="brand" style={STYLES.link}>
            {children}
        </a>
    );
}

function Row({title, detail, url}: LetterRow): ReactElement {
    const plainTitle = detail ? <strong>{title}</strong> : title;
    return (
        <div className="row" style={STYLES.row}>
            <div dir="auto">{url ? <Link url={url}>{title}</Link> : plainTitle}</div>
            {detail && (
                <div className="muted" style={STYLES.detail}>
                    {detail}
                </div>
            )}
        </div>
    );
}

function Contents({heading, lead, highlight, action, sections, smallPrint}: Letter): ReactElement {
    return (
        <>
            <h1 dir="auto" style={STYLES.heading}>
                {heading}
            </h1>
            <p style={STYLES.lead}>{lead}</p>
            {highlight && (
                <div style={STYLES.highlight}>
                    <h2 style={STYLES.heading}>{highlight.title}</h2>
                    {highlight.lines.map(line => (
                        <div key={line}>{line}</div>
                    ))}
                </div>
            )}
            <a href={action.url} className="button" style={STYLES.button}>
                {action.label}
            </a>
            {sections.map(({title, rows}) => (
                <div key={title}>
                    <h2 className="label muted" style={STYLES.label}>
                        {title}
                    </h2>
                    {rows.map((row, index) => (
                        <Row key={index} {...row} />
                    ))}
                </div>
            ))}
            {smallPrint && (
                <p className="muted" style={STYLES.smallPrint}>
                    {smallPrint}
                </p>
            )}
        </>
    );
}

/** It loads nothing, not even a logo, so opening it tells nobody anything. */
export function letterHtml(letter: Letter, unsubscribeUrl: string): string {
    return `<!doctype html>${renderToStaticMarkup(
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta name="color-scheme" content="light dark" />
                <title>{letter.subject}</title>
                <style>{DARK_STYLES}</style>
            </head>
            <body style={STYLES.body}>
                <div role="main" className="page" style={STYLES.page}>
                    <p className="brand" style={STYLES.brand}>
                        Sevenish
                    </p>
                    <Contents {...letter} />
                    <p className="muted" style={STYLES.smallPrint}>
                        {WHY_MAILED} <Link url={unsubscribeUrl}>Unsubscribe</Link>
                    </p>
                </div>
            </body>
        </html>,
    )}`;
}
