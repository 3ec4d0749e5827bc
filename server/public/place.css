.column {
    max-width: 40rem;
}

main.column {
    padding-block: 0;
}

.strip {
    border-radius: 0;
}

ul {
    margin: 0;
    padding: 0;
    list-style: none;
}

.photos {
    display: flex;
    gap: 8px;
    margin: 0 -16px 8px;
    padding-inline: 16px;
    overflow-x: auto;
    scroll-padding: 1rem;
    scroll-snap-type: x mandatory;
    scrollbar-width: thin;
}

.photos li {
    flex: 1 0 88%;
    scroll-snap-align: start;
}

.photos :is(a, img) {
    display: block;
    width: 100%;
    border-radius: var(--radius);
    outline-offset: -3px;
}

.photos img {
    aspect-ratio: 16 / 10;
    background: var(--raised);
    object-fit: cover;
}

.heading {
    display: flex;
    flex-wrap: wrap;
    gap: 14px;
    padding-top: 8px;
}

.heading > div {
    flex: 1 1 12rem;
}

h1 {
    margin-bottom: 2px;
}

.heading p {
    margin: 0;
    color: var(--muted);
    font-size: 0.9375rem;
}

.tile {
    width: 76px;
    height: 76px;
    border-radius: 16px;
}

@media (prefers-color-scheme: light) {
    .tile .dark {
        display: none;
    }
}

@media (prefers-color-scheme: dark) {
    .tile .light {
        display: none;
    }
}

.rating {
    color: var(--text);
}

.rating .icon {
    width: 1.125rem;
    height: 1.375rem;
    margin-right: 2px;
    color: var(--stars);
    vertical-align: top;
}

.open,
.yes .icon {
    color: var(--open);
}

.warning,
.partly .icon {
    color: var(--notice);
}

.closed,
.no .icon {
    color: var(--danger);
}

.unknown {
    font-weight: 400;
}

.actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.actions .button {
    flex: 1 1 8.5rem;
    gap: 6px;
    min-height: 48px;
    padding-inline: 8px;
}

.notice {
    display: flex;
    gap: 10px;
    font-size: 0.875rem;
    font-weight: 700;
    white-space: pre-line;
}

.facts {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(10.375rem, 100%), 1fr));
    gap: 8px;
    padding-block: 12px;
}

.facts li {
    display: flex;
    align-items: center;
    gap: 8px;
}

.facts .icon {
    width: 1.125rem;
}

.hours {
    margin: 0 -16px 4px;
}

.hours div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 16px;
    padding: 7px 16px;
}

.hours dd {
    flex-grow: 1;
    margin: 0;
    text-align: end;
    white-space: pre-line;
}

.week > :first-child {
    background: var(--tint);
}

.week > :first-child > * {
    color: var(--brand);
    font-weight: 700;
}

h3 {
    margin: 8px 0 0;
    color: var(--notice);
    font-size: 0.875rem;
}

.checked {
    margin: 8px 0 12px;
}

.checked,
.line small {
    display: block;
    color: var(--muted);
    font-size: 0.875rem;
}

.line,
.strip + .line {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0 -16px;
    padding: 12px 16px;
    border-bottom: 1px solid var(--line);
    color: var(--brand);
    outline-offset: -3px;
    text-decoration: none;
}

.line span {
    flex: 1;
    min-width: 0;
    color: var(--text);
}

a.line small {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.line span + .icon {
    color: var(--muted);
}

a.line:is(:hover, :active) {
    background: var(--raised);
}

.pitch {
    margin-top: 24px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
}

.pitch :is(h2, p) {
    margin: 0;
}

.pitch p {
    color: var(--muted);
}

footer {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    column-gap: 20px;
    font-size: 0.8125rem;
    text-align: center;
}

footer p {
    margin: 0;
}

footer a {
    display: flex;
    align-items: center;
    min-height: 44px;
    color: var(--muted);
}

/* Once the column stands clear of the window's edges, its bands end where its text does. */
@media (min-width: 42rem) {
    .photos,
    .strip,
    .hours,
    .line,
    .strip + .line {
        margin-inline: 0;
    }

    .photos {
        padding-inline: 0;
        border-radius: var(--radius);
        scroll-padding: 0;
    }

    .photos li {
        flex-basis: 45%;
    }

    section[id] {
        margin-top: 16px;
        overflow: hidden;
        border: 1px solid var(--line);
        border-radius: 16px;
    }

    .facts,
    .checked,
    h3 {
        padding-inline: 16px;
    }

    .line:last-child {
        border: 0;
    }
}
