:root {
    --danger-ground: #fde7e5;
    --sidebar: 15.5rem;
}

@media (prefers-color-scheme: dark) {
    :root {
        --danger-ground: #421b1b;
    }
}

/* Frame */

main {
    max-width: 50rem;
    padding: 16px 16px 48px;
}

main.broad {
    max-width: 90rem;
}

main :is(ul, ol) {
    margin: 0;
    padding: 0;
    list-style: none;
}

small {
    display: block;
    color: var(--muted);
    font-size: 0.875rem;
}

.unseen {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}

.sidebar {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    padding: 8px 16px;
    background: var(--raised);
}

.sidebar a {
    position: relative;
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 44px;
    color: inherit;
    text-decoration: none;
}

.sidebar nav {
    display: flex;
    grid-area: 2 / 1 / 3 / 3;
    margin: 4px -16px 0;
    padding: 0 16px;
    overflow-x: auto;
    scrollbar-width: none;
}

.sidebar nav > div {
    display: contents;
}

.sidebar nav p {
    display: none;
    margin: 16px 12px 4px;
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 700;
}

.sidebar nav a {
    flex: none;
    padding: 0 12px;
    border-radius: var(--radius);
    outline-offset: -3px;
    white-space: nowrap;
}

.sidebar nav a > span:first-of-type {
    flex: 1;
}

.sidebar nav a > span + .icon {
    width: 1rem;
    opacity: 0.7;
}

.sidebar nav a:hover {
    background: var(--tint);
}

.sidebar nav a[aria-current] {
    background: var(--brand);
    color: var(--on-brand);
    font-weight: 700;
    outline-color: var(--stars);
}

.sidebar [aria-current] .count {
    background: var(--on-brand);
    color: var(--brand);
}

.visitor {
    color: var(--muted);
    font-size: 0.875rem;
}

.back {
    display: inline-flex;
    align-items: center;
    min-height: 44px;
    margin: -8px 0 0 -6px;
    font-weight: 700;
    text-decoration: none;
}

.heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 6px 16px;
    margin-bottom: 20px;
}

.heading > * {
    margin: 0;
}

.heading > p {
    width: 100%;
    color: var(--muted);
}

/* Labels and notices */

.chip {
    display: inline-block;
    flex: none;
    vertical-align: 0.1em;
}

h2 .chip {
    margin-left: 4px;
}

.heading .chip {
    margin-right: 4px;
}

:is(.chip, .notice).tier {
    background: var(--tint);
    color: var(--brand);
}

.notice.tier {
    color: var(--text);
}

.chip.bad,
.notice.refused,
button.danger {
    background: var(--danger-ground);
    color: var(--danger);
}

/* These pages open scrolled down. */
main:has(.decisions, .reply) > .notice[role] {
    position: sticky;
    z-index: 1;
    top: 0.5rem;
}

.notice a {
    color: inherit;
}

.count {
    flex: none;
    min-width: 1.375rem;
    padding: 0 6px;
    border-radius: 16px;
    background: var(--brand);
    color: var(--on-brand);
    font-size: 0.75rem;
    font-weight: 700;
    line-height: 1.375rem;
    text-align: center;
}

kbd {
    padding: 0 6px;
    border: 1px solid;
    border-radius: 5px;
    font: inherit;
    font-size: 0.75rem;
    font-weight: 700;
}

.empty {
    max-width: 26rem;
    margin: 48px auto;
    text-align: center;
}

.empty > .icon {
    width: 72px;
    height: 72px;
    padding: 18px;
    border-radius: 50%;
    background: var(--tint);
    color: var(--brand);
    overflow: visible;
}

.empty h2 {
    margin: 12px 0 4px;
}

.empty p {
    margin: 0;
    color: var(--muted);
}

/* Lists */

.tabs {
    display: flex;
    flex-wrap: wrap;
    width: fit-content;
    min-width: min(24rem, 100%);
    margin-bottom: 16px;
    padding: 3px;
    border-radius: var(--radius);
    background: var(--raised);
}

.tabs a {
    display: flex;
    flex: auto;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    padding: 0 14px;
    border-radius: 10px;
    color: var(--muted);
    text-decoration: none;
}

.tabs [aria-current] {
    background: var(--background);
    color: var(--brand);
    font-weight: 700;
}

.rows > li {
    border-bottom: 1px solid var(--line);
}

.row {
    display: flex;
    align-items: center;
    gap: 4px 8px;
    padding: 10px 0;
    color: inherit;
    text-decoration: none;
}

a.row {
    margin: 0 -8px;
    padding-inline: 8px;
    border-radius: var(--radius);
}

a.row:is(:hover, :active) {
    background: var(--raised);
}

.row .words {
    flex: 1;
    min-width: 0;
}

.row > :is(.icon, time) {
    color: var(--muted);
    font-size: 0.8125rem;
}

.row > .icon:first-child {
    margin-right: 6px;
    color: var(--brand);
}

.words p {
    margin: 0;
    white-space: pre-wrap;
}

.stars {
    color: var(--stars);
}

.byline a {
    margin-right: 4px;
}

.photos .byline time {
    display: block;
}

.row > .decisions {
    flex: none;
    margin: 0;
}

.dates .row {
    padding: 2px 0;
}

summary {
    padding: 10px 0;
    color: var(--brand);
    font-weight: 700;
    cursor: pointer;
}

.cards > li,
.panel {
    margin-bottom: 16px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: var(--radius);
}

.panel {
    padding-top: 0;
}

.panel > .field:last-child {
    margin-bottom: 0;
}

:is(.cards, .twin) h2 {
    margin: 0;
}

.facts {
    display: grid;
    grid-template-columns: 6.25rem minmax(0, 1fr);
    gap: 2px 12px;
    margin: 10px 0 0;
    font-size: 0.9375rem;
}

.facts dt {
    color: var(--muted);
}

.facts :is(dd, .facts) {
    margin: 0;
}

.facts .facts {
    display: block;
    white-space: pre-line;
}

/* A day's hours follow its name, or drop below it where they don't fit. */
.facts .facts dt {
    float: left;
    clear: left;
    margin: 0 8px 0 0;
}

.facts .facts dd {
    display: flow-root;
    min-width: min(9rem, 100%);
}

.twin,
.copy {
    margin: 12px 0 0;
    padding: 12px 16px;
    border-radius: var(--radius);
    background: var(--raised);
}

:is(.twin, .copy) > p {
    margin: 0;
    color: var(--notice);
    font-size: 0.8125rem;
    font-weight: 700;
}

.candidate {
    display: flex;
    flex-direction: column;
}

.candidate > .facts {
    margin-bottom: auto;
}

.copy img {
    max-width: 100%;
    max-height: 20rem;
    border-radius: 8px;
}

.copy blockquote {
    margin: 0;
    white-space: pre-wrap;
}

.copy figcaption {
    color: var(--muted);
    font-size: 0.875rem;
}

.complaints,
.decisions,
.pager {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    gap: 8px;
    margin-top: 14px;
}

.empty + .pager {
    justify-content: center;
    margin-top: -24px;
}

.verdicts {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    justify-content: space-between;
    column-gap: 24px;
}

.verdicts > * {
    min-width: 0;
}

.verdicts select {
    width: auto;
    max-width: 100%;
    padding-right: 32px;
}

.aside {
    margin: 12px 0 0;
    color: var(--muted);
    font-size: 0.9375rem;
}

.complaints q {
    width: 100%;
}

.tiles {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(8.5rem, 30%), 1fr));
    gap: 12px;
}

.tiles a,
.figures li {
    display: block;
    height: 100%;
    padding: 12px;
    border-radius: var(--radius);
    background: var(--raised);
    color: var(--muted);
    text-decoration: none;
}

.tiles.figures {
    grid-template-columns: repeat(auto-fit, minmax(min(5.25rem, 100%), 1fr));
    margin-bottom: 20px;
}

.tiles .icon {
    float: right;
    margin-top: 8px;
}

.figures strong {
    color: var(--text);
}

.verdict small {
    color: var(--muted);
}

.verdict [role='img'] {
    color: var(--notice);
}

.verdict p {
    margin: 6px 0 0;
}

.tiles .waiting {
    background: var(--tint);
    color: var(--brand);
}

.tiles strong {
    display: block;
    font-size: 2rem;
    font-weight: 800;
    line-height: 1.2;
}

table {
    width: 100%;
    border-collapse: collapse;
    font-size: 0.9375rem;
}

th,
td {
    padding: 8px 12px;
    text-align: left;
    vertical-align: top;
}

th {
    background: var(--raised);
    color: var(--muted);
    font-size: 0.8125rem;
}

tbody tr {
    border-bottom: 1px solid var(--line);
}

td > a {
    display: table;
    line-height: 1.5rem;
}

/* Forms */

:is(input, select, textarea):focus-visible {
    outline-width: 2px;
    outline-offset: -1px;
}

[aria-invalid='true'] {
    outline-color: var(--danger);
}

fieldset:not(.field) {
    margin: 0;
}

fieldset:disabled :is(input, textarea) {
    border-color: var(--line);
}

::placeholder {
    color: var(--muted);
}

select {
    padding-right: 32px;
    background-image:
        linear-gradient(45deg, transparent 50%, currentColor 50%),
        linear-gradient(135deg, currentColor 50%, transparent 50%);
    background-position:
        right 19px center,
        right 14px center;
    background-repeat: no-repeat;
    background-size: 5px 5px;
    appearance: none;
}

textarea {
    display: block;
    resize: vertical;
}

input[type='file'] {
    padding: 0;
    border: 0;
}

::file-selector-button {
    min-height: 44px;
    margin-right: 12px;
    padding: 0 20px;
    border: 0;
    border-radius: var(--radius);
    background: var(--tint);
    color: var(--brand);
    font: inherit;
    font-weight: 700;
}

:is(button, .button).plain {
    min-width: 44px;
    padding-inline: 0;
    background: none;
    color: var(--brand);
}

.submit {
    display: flex;
    min-width: 144px;
    margin-top: 16px;
}

main > .action {
    margin-top: 32px;
}

.pair,
.slots {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
    column-gap: 16px;
}

.pair > .field {
    margin-top: 0;
}

.pair > div:has(+ :is(.verdicts, .decisions)):first-child {
    grid-column: 1 / -1;
}

.pair + :is(.field, h2) {
    margin-top: 0;
}

.pair.tight {
    grid-template-columns: 1fr 1fr;
}

.slots {
    grid-template-columns: repeat(auto-fill, minmax(min(10rem, 100%), 1fr));
    gap: 8px;
}

.slots :has([value='']:checked) + :has([value='']:checked) {
    display: none;
}

.differences {
    margin-top: 12px;
    table-layout: fixed;
}

.differences thead th:first-child {
    width: 8rem;
}

.differences p {
    margin: 0;
    white-space: pre-line;
}

.differences td:last-child {
    background: var(--tint);
}

.answers {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
    gap: 8px 32px;
}

.answers label {
    display: grid;
    grid-template-columns: 1fr 8.5rem;
    align-items: center;
    margin: 0;
    font-weight: 400;
}

.answers select:has([value='']:checked) {
    color: var(--muted);
}

.search {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 12px;
    margin-bottom: 16px;
}

.search .field {
    flex: 1 1 9rem;
    margin: 0;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.chips label {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
    padding: 0 14px 0 12px;
    border: 1px solid var(--line);
    border-radius: 22px;
    font-size: 0.9375rem;
    cursor: pointer;
}

.chips.stacked label {
    width: 100%;
    padding-block: 8px;
    border-radius: var(--radius);
    white-space: pre-wrap;
}

.chips label input {
    width: 1rem;
    height: 1rem;
    outline-offset: 2px;
}

.chips label:has(:checked) {
    border-color: var(--tint);
    background: var(--tint);
    color: var(--brand);
}

.hours .field {
    display: grid;
    grid-template-columns: 5.75rem 1fr;
    align-items: baseline;
    margin: 8px 0;
}

.hours > .hint {
    margin-top: 0;
}

.hours .field > p {
    grid-column: 2;
}

.special-day {
    display: flex;
    flex-wrap: wrap;
    align-items: start;
    column-gap: 12px;
    padding: 8px 0;
    border-bottom: 1px solid var(--line);
}

.special-day .field {
    flex: 1 1 14rem;
    margin: 0 0 4px;
}

.special-day .check {
    align-self: end;
    margin: 0 0 4px;
}

/* Most visits change one day at the top of this long form. */
.trading + .submit {
    position: sticky;
    bottom: 12px;
    /* A band in the page's colour, so that the fields scroll away behind the button. */
    box-shadow: 0 0 0 50rem var(--background);
    clip-path: inset(-12px -50rem -12px -8px);
    filter: none;
    opacity: 1;
}

:root:has(.trading) {
    scroll-padding-bottom: 5rem;
}

/* One empty line shows, and typing in it brings the next. */
.special-day:has(.field:first-child :placeholder-shown) + .special-day:not(:has(.field input:not(:placeholder-shown))),
.trading:not(:has([value='paused']:checked)) [data-for='paused'],
.trading:not(:has([value='closed']:checked)) [data-for='closed'] {
    display: none;
}

.date {
    position: relative;
}

.date > :not(:first-child) {
    position: absolute;
    top: 0;
    right: 0;
    width: 44px;
    height: 44px;
    padding: 11px;
    color: var(--brand);
}

.date > [type='date'] {
    opacity: 0;
    cursor: pointer;
}

.reveals .field {
    margin-top: 4px;
}

.reveals:not(:has(:checked)) .field {
    display: none;
}

/* Photos */

.photos {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
    gap: 16px 12px;
}

.photos li {
    min-width: 0;
    border-radius: var(--radius);
    font-size: 0.875rem;
    scroll-margin: 6rem 0 1rem;
}

.photos img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    margin-bottom: 6px;
    border-radius: var(--radius);
    background: var(--raised);
    object-fit: contain;
}

.photos :is(strong, small),
.inbox small {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

/* An iPhone zooms in on a smaller field. */
.photos select {
    font-size: 1rem;
}

.photos :is(select, p) {
    margin: 4px 0 0;
}

.photos .decisions {
    display: grid;
    margin-top: 6px;
}

.headers img {
    aspect-ratio: 3 / 2;
    object-fit: cover;
}

.headers button {
    width: 100%;
    background: none;
}

.photo-queue li:focus-within {
    outline: 3px solid var(--brand);
    outline-offset: 3px;
}

.photo-queue li:not(:has([value='']:checked)) img {
    opacity: 0.35;
}

.photo-queue select:not(:has([value='']:checked)) {
    border-color: var(--danger);
    background-color: var(--danger-ground);
    color: var(--danger);
    font-weight: 700;
}

.toolbar {
    position: sticky;
    z-index: 1;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    margin: -8px -8px 8px;
    padding: 8px;
    background: var(--background);
}

.toolbar button {
    flex: none;
    gap: 10px;
}

.keys {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 14px;
    margin: 0;
    font-size: 0.875rem;
}

.undo {
    margin: -12px 0 8px;
}

dialog {
    padding: 0;
    border: 0;
    border-radius: var(--radius);
}

dialog img {
    display: block;
    max-width: 90vw;
    max-height: 90vh;
}

dialog::backdrop {
    background: #14111fd9;
}

/* Survey totals and guest threads */

.total {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 2px 16px;
    margin-top: 10px;
}

progress {
    grid-column: 1 / -1;
    width: 100%;
    height: 0.5rem;
    overflow: hidden;
    border: 0;
    border-radius: 4px;
    background: var(--line);
    appearance: none;
}

progress::-webkit-progress-bar {
    background: none;
}

progress::-webkit-progress-value {
    background: var(--brand);
}

progress::-moz-progress-bar {
    background: var(--brand);
}

.thread li {
    display: grid;
    justify-items: start;
    gap: 2px;
    margin-top: 12px;
}

.thread p {
    max-width: 85%;
    margin: 0;
    padding: 8px 14px;
    border-radius: 18px;
    background: var(--raised);
    white-space: pre-wrap;
}

.thread small {
    padding: 0 6px;
    font-size: 0.75rem;
}

.thread .venue {
    justify-items: end;
}

.thread .venue p {
    background: var(--brand);
    color: var(--on-brand);
}

/* Leaves the row below it in view. */
.reply {
    scroll-margin-bottom: 5rem;
}

.remedies {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 16px;
    margin-top: 20px;
    padding-top: 6px;
    border-top: 1px solid var(--line);
}

@media (width < 36rem) {
    .submit,
    .toolbar button,
    main > .action button {
        width: 100%;
    }

    .heading:has(> p) > .button {
        order: 1;
        margin-top: 6px;
    }

    .decisions > * {
        padding-inline: 12px;
    }

    .tabs a {
        padding-inline: 8px;
    }

    thead,
    td:empty,
    button kbd {
        display: none;
    }

    tr {
        display: grid;
        padding: 10px 0;
    }

    td {
        padding: 0;
    }

    .differences td {
        padding: 6px 12px;
    }

    .differences td::before {
        content: attr(data-heading);
        font-size: 0.8125rem;
        font-weight: 700;
    }
}

/* Large text on a phone leaves room for one column. */
@media (width < 19rem) {
    .facts,
    .answers label,
    .hours .field,
    .pair.tight {
        display: block;
    }

    .row {
        flex-wrap: wrap;
    }

    .row .words,
    .decisions > * {
        flex-basis: 100%;
    }

    .facts dt,
    .answers label {
        margin-top: 8px;
    }

    .row > .icon {
        display: none;
    }

    .toolbar,
    main:has(.decisions, .reply) > .notice[role] {
        position: static;
    }
}

@media (width < 56rem) {
    .wide-only,
    .sidebar nav.wide-only {
        display: none;
    }
}

@media (width >= 56rem) {
    body {
        display: grid;
        grid-template-columns: var(--sidebar) minmax(0, 1fr);
        background: linear-gradient(to right, var(--raised) var(--sidebar), var(--background) 0);
    }

    main {
        padding: 28px 40px 64px;
        background: var(--background);
    }

    .sidebar {
        position: sticky;
        top: 0;
        display: flex;
        flex-direction: column;
        align-items: stretch;
        height: 100vh;
        padding: 20px 12px 8px;
        overflow-y: auto;
    }

    .sidebar > a,
    .visitor {
        padding-inline: 12px;
    }

    .sidebar nav {
        flex: none;
        flex-direction: column;
        margin: 16px 0;
        padding: 0;
    }

    .sidebar nav p {
        display: block;
    }

    .visitor {
        margin-top: auto;
    }

    .pair > .twin {
        margin-top: 0;
    }
}

/* The whole menu then fits on a laptop. */
@media (width >= 56rem) and (pointer: fine) {
    .sidebar nav a {
        min-height: 36px;
    }
}
