.column {
    max-width: 40rem;
}

main.column {
    padding-block: 0;
}

ul {
    margin: 0;
    padding: 0;
    list-style: none;
}

.photos {
    display: flex;
    gap: 0.5rem;
    margin: 0 -1rem 0.5rem;
    padding-inline: 1rem;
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
    gap: 0.875rem;
    padding-top: 0.5rem;
}

.heading > div {
    flex: 1 1 12rem;
}

h1 {
    margin-bottom: 0.125rem;
}

.heading p {
    margin: 0;
    color: var(--muted);
    font-size: 0.9375rem;
}

.tile {
    width: 4.75rem;
    height: 4.75rem;
    border-radius: 1rem;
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
    margin-right: 0.125rem;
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
    gap: 0.5rem;
}

.actions .button {
    flex: 1 0 8.5rem;
    gap: 0.375rem;
    min-height: 3rem;
    padding-inline: 0.5rem;
}

.notice {
    display: flex;
    gap: 0.625rem;
    font-size: 0.875rem;
    font-weight: 700;
    white-space: pre-line;
}

.facts {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(10.5rem, 100%), 1fr));
    gap: 0.5rem;
    padding-block: 0.75rem;
}

.facts li {
    display: flex;
    align-items: center;
    gap: 0.5rem;
}

.facts .icon {
    width: 1.125rem;
}

.hours {
    margin: 0 -1rem 0.25rem;
}

.hours div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1rem;
    padding: 0.4375rem 1rem;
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
    margin: 0.5rem 0 0;
    color: var(--notice);
    font-size: 0.875rem;
}

.checked {
    margin: 0.5rem 0 0.75rem;
}

.checked,
.line small {
    display: block;
    color: var(--muted);
    font-size: 0.875rem;
}

.line {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    margin: 0 -1rem;
    padding: 0.75rem 1rem;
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
    margin-top: 1.5rem;
    padding: 1rem;
    border: 1px solid var(--line);
    border-radius: 1rem;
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
    column-gap: 1.25rem;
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
    .line {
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
        margin-top: 1rem;
        overflow: hidden;
        border: 1px solid var(--line);
        border-radius: 1rem;
    }

    .facts,
    .checked,
    h3 {
        padding-inline: 1rem;
    }

    .line:last-child {
        border: 0;
    }
}
