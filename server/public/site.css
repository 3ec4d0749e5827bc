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
    margin: 0 0 0.75rem;
    font-size: 1.625rem;
    font-weight: 800;
    line-height: 1.2;
}

h2 {
    margin: 1.75rem 0 0.5rem;
    font-size: 1.125rem;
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
    padding: 1rem;
}

.brand {
    display: inline-flex;
    align-items: center;
    gap: 0.625rem;
    font-size: 1.25rem;
    font-weight: 800;
}

.icon {
    flex: none;
    width: 1.375rem;
    height: 1.375rem;
    fill: currentColor;
}

.strip {
    margin: 0 -1rem;
    padding: 0.3125rem 1rem;
    background: var(--raised);
    color: var(--muted);
    font-size: 0.875rem;
}

.muted,
.hint {
    color: var(--muted);
}

.error {
    color: var(--danger);
}

.notice {
    padding: 0.75rem 1rem;
    border-radius: var(--radius);
    background: var(--notice-ground);
    color: var(--notice);
}

.chip {
    padding: 0.125rem 0.5rem;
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
    margin: 1rem 0;
}

.field > label,
legend {
    display: block;
    margin-bottom: 0.25rem;
    padding: 0;
    font-size: 0.875rem;
    font-weight: 700;
}

.field > p {
    margin: 0.25rem 0 0;
    font-size: 0.875rem;
}

fieldset {
    min-width: 0;
    margin: 1rem 0;
    padding: 0;
    border: 0;
}

input,
select,
textarea {
    width: 100%;
    min-height: 44px;
    padding: 0.5rem 0.75rem;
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
    gap: 0.625rem;
    min-height: 44px;
}

button,
.button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 44px;
    padding: 0.5rem 1.25rem;
    border: 0;
    border-radius: var(--radius);
    background: var(--brand);
    color: var(--on-brand);
    font: inherit;
    font-weight: 700;
    text-decoration: none;
    cursor: pointer;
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
    gap: 0.5rem;
    margin: 1rem 0;
    font-size: 1rem;
}

.stores:last-child {
    margin-bottom: 0;
}

.stores .button {
    flex: 1 0 8.5rem;
    gap: 0.375rem;
    padding-inline: 0.5rem;
}
