/* In every stylesheet, text is sized in rem and spacing in px, so that large text keeps the room it needs. */

@font-face {
    font-family: Figtree;
    font-weight: 400;
    font-display: swap;
    src: url('fonts/Figtree-Regular.ttf');
}
@font-face {
    font-family: Figtree;
    font-weight: 700;
    font-display: swap;
    src: url('fonts/Figtree-Bold.ttf');
}
@font-face {
    font-family: Figtree;
    font-weight: 800;
    font-display: swap;
    src: url('fonts/Figtree-ExtraBold.ttf');
}

:root {
    color-scheme: light dark;
    --brand: #3d2c8d;
    --on-brand: #ffffff;
    --tint: #ece8fb;
    --background: #ffffff;
    --raised: #f4f2f9;
    --line: #e6e3ee;
    --text: #1c1830;
    --muted: #625e73;
    --open: #11734b;
    --open-ground: #dff5e9;
    --notice: #7a4b00;
    --notice-ground: #fff1d1;
    --danger: #b3261e;
    --stars: #f59e0b;
    --radius: 12px;
    --title: min(1.625rem, 13vw);
}

@media (prefers-color-scheme: dark) {
    :root {
        --brand: #b9abff;
        --on-brand: #14111f;
        --tint: #2b2450;
        --background: #14111f;
        --raised: #221e35;
        --line: #2f2a45;
        --text: #f2f0fa;
        --muted: #a9a4bd;
        --open: #6fdda8;
        --open-ground: #123526;
        --notice: #ffd27a;
        --notice-ground: #3d2e0b;
        --danger: #ffb4ab;
    }
}

* {
    box-sizing: border-box;
}

body {
    margin: 0;
    background: var(--background);
    color: var(--text);
    font:
        1rem/1.5 Figtree,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}

h1 {
    margin: 0 0 12px;
    font-size: var(--title);
    font-weight: 800;
    line-height: 1.2;
    text-wrap: balance;
}

h2 {
    margin: 28px 0 8px;
    font-size: 1.125rem;
}

h2 + p {
    margin-top: 0;
}

a {
    color: var(--brand);
}

:focus-visible {
    outline: 3px solid var(--brand);
    outline-offset: 2px;
}

.column {
    max-width: 34rem;
    margin: 0 auto;
    padding: 16px;
}

.brand {
    display: inline-flex;
    align-items: center;
    gap: 10px;
    font-size: 20px;
    font-weight: 800;
}

.icon {
    flex: none;
    width: 22px;
    height: 22px;
    fill: currentColor;
}

.strip {
    margin: 0 -16px;
    padding: 5px 16px;
    background: var(--raised);
    color: var(--muted);
    font-size: 0.875rem;
}

.strip + p {
    margin-top: 12px;
}

.muted,
.hint {
    color: var(--muted);
}

.error {
    color: var(--danger);
}

.notice {
    padding: 12px 16px;
    border-radius: var(--radius);
    background: var(--notice-ground);
    color: var(--notice);
}

.chip {
    padding: 2px 8px;
    border-radius: 6px;
    background: var(--raised);
    color: var(--muted);
    font-size: 0.75rem;
    font-weight: 700;
}

.chip.special {
    background: var(--notice-ground);
    color: var(--notice);
}

.chip.good,
.notice.good {
    background: var(--open-ground);
    color: var(--open);
}

.field {
    margin: 16px 0;
}

.field > label,
legend {
    display: block;
    margin-bottom: 4px;
    padding: 0;
    font-size: 0.875rem;
    font-weight: 700;
}

.field > p {
    margin: 4px 0 0;
    font-size: 0.875rem;
}

fieldset {
    min-width: 0;
    margin: 16px 0;
    padding: 0;
    border: 0;
}

input,
select,
textarea {
    width: 100%;
    min-height: 44px;
    padding: 8px 12px;
    border: 1px solid var(--muted);
    border-radius: var(--radius);
    background: var(--background);
    color: inherit;
    font: inherit;
}

[aria-invalid='true'] {
    border-color: var(--danger);
}

input:is([type='checkbox'], [type='radio']) {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
    min-height: 0;
    margin: 0;
    accent-color: var(--brand);
}

.check {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 44px;
}

button,
.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 44px;
    padding: 8px 20px;
    border: 0;
    border-radius: var(--radius);
    background: var(--brand);
    color: var(--on-brand);
    font: inherit;
    font-weight: 700;
    line-height: 1.25;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

@media (hover: hover) {
    :is(button:enabled, .button):hover {
        filter: brightness(0.94);
    }
}

:is(button, .button):active {
    opacity: 0.75;
}

.quiet {
    background: var(--tint);
    color: var(--brand);
}

.danger {
    background: var(--raised);
    color: var(--danger);
}

.wide {
    width: 100%;
}

.stores {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 16px 0;
    font-size: 1rem;
}

.stores:last-child {
    margin-bottom: 0;
}

.stores .button {
    flex: 1 1 8.5rem;
    gap: 6px;
    padding-inline: 8px;
}

@media (width > 34rem) {
    .strip {
        border-radius: 8px;
    }
}
