import type {CSSProperties} from 'react';

// The colours of site.css. Mail programs load no stylesheet and know no variables, and some drop all but inline styles.
const [BRAND, TEXT, MUTED, LINE, WHITE] = ['#3d2c8d', '#1c1830', '#625e73', '#e6e3ee', '#ffffff'];

export const DARK_STYLES = `@media (prefers-color-scheme: dark) {
    body, .page {background: #14111f !important; color: #f2f0fa !important}
    .brand {color: #b9abff !important}
    .muted {color: #a9a4bd !important}
    .label {border-color: #2f2a45 !important}
    .button {background: #b9abff !important; color: #14111f !important}
}`;

export const STYLES = {
    body: {margin: 0, background: WHITE},
    page: {
        maxWidth: 512,
        margin: '0 auto',
        padding: '24px 16px',
        background: WHITE,
        color: TEXT,
        fontFamily: 'Figtree, system-ui, -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif',
        fontSize: 16,
        lineHeight: 1.5,
        wordBreak: 'break-word',
    },
    brand: {margin: '0 0 20px', color: BRAND, fontSize: 20, fontWeight: 800},
    heading: {margin: '0 0 4px', fontSize: 26, fontWeight: 800, lineHeight: 1.2},
    lead: {margin: '0 0 16px'},
    highlight: {margin: '0 0 16px', padding: 16, borderRadius: 16, background: BRAND, color: WHITE},
    button: {
        display: 'block',
        padding: '12px 20px',
        borderRadius: 12,
        background: BRAND,
        color: WHITE,
        fontWeight: 700,
        textAlign: 'center',
        textDecoration: 'none',
    },
    label: {margin: '16px 0 0', paddingTop: 14, borderTop: `1px solid ${LINE}`, color: MUTED, fontSize: 14},
    row: {marginTop: 6, whiteSpace: 'pre-line'},
    link: {color: BRAND, fontWeight: 700},
    detail: {color: MUTED, fontSize: 14},
    smallPrint: {margin: '16px 0 0', color: MUTED, fontSize: 14},
} satisfies Record<string, CSSProperties>;
