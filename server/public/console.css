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
    padding: 1rem 1rem 3rem;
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
    padding: 0.5rem 1rem;
    background: var(--raised);
}

.sidebar a {
    position: relative;
    display: flex;
    align-items: center;
    gap: 0.625rem;
    min-height: 44px;
    color: inherit;
    text-decoration: none;
}

.sidebar nav {
    display: flex;
    grid-area: 2 / 1 / 3 / 3;
    margin: 0.25rem -1rem 0;
    padding: 0 1rem;
    overflow-x: auto;
    scrollbar-width: none;
}

.sidebar nav > div {
    display: contents;
}

.sidebar nav p {
    display: none;
    margin: 1rem 0.75rem 0.25rem;
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 700;
}

.sidebar nav a {
    flex: none;
    padding: 0 0.75rem;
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
    margin: -0.5rem 0 0 -0.375rem;
    font-weight: 700;
    text-decoration: none;
}

.heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0.375rem 1rem;
    margin-bottom: 1.25rem;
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
    margin-left: 0.25rem;
}

.heading .chip {
    margin-right: 0.25rem;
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
    padding: 0 0.375rem;
    border-radius: 1rem;
    background: var(--brand);
    color: var(--on-brand);
    font-size: 0.75rem;
    font-weight: 700;
    line-height: 1.375rem;
    text-align: center;
}

kbd {
    padding: 0 0.375rem;
    border: 1px solid;
    border-radius: 5px;
    font: inherit;
    font-size: 0.75rem;
    font-weight: 700;
}

.empty {
    max-width: 26rem;
    margin: 3rem auto;
    text-align: center;
}

.empty > .icon {
    width: 4.5rem;
    height: 4.5rem;
    padding: 1.125rem;
    border-radius: 50%;
    background: var(--tint);
    color: var(--brand);
    overflow: visible;
}

.empty h2 {
    margin: 0.75rem 0 0.25rem;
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
    margin-bottom: 1rem;
    padding: 3px;
    border-radius: var(--radius);
    background: var(--raised);
}

.tabs a {
    display: flex;
    flex: auto;
    align-items: center;
    justify-content: center;
    gap: 0.5rem;
    min-height: 44px;
    padding: 0 0.875rem;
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
    gap: 0.5rem;
    padding: 0.625rem 0;
    color: inherit;
    text-decoration: none;
}

a.row {
    margin: 0 -0.5rem;
    padding-inline: 0.5rem;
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
    margin-right: 0.375rem;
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
    margin-right: 0.25rem;
}

.photos .byline time {
    display: block;
}

.row > .decisions {
    flex: none;
    margin: 0;
}

.dates .row {
    padding: 0.125rem 0;
}

summary {
    padding: 0.625rem 0;
    color: var(--brand);
    font-weight: 700;
    cursor: pointer;
}

.cards > li,
.panel {
    margin-bottom: 1rem;
    padding: 1rem;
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
    grid-template-columns: max-content 1fr;
    gap: 0.125rem 1rem;
    margin: 0.625rem 0 0;
    font-size: 0.9375rem;
}

.facts dt {
    color: var(--muted);
}

.facts :is(dd, .facts) {
    margin: 0;
}

.facts .facts {
    white-space: pre-line;
}

.twin,
.copy {
    margin: 0.75rem 0 0;
    padding: 0.75rem 1rem;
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
    gap: 0.5rem;
    margin-top: 0.875rem;
}

.empty + .pager {
    justify-content: center;
    margin-top: -1.5rem;
}

.verdicts {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    justify-content: space-between;
    column-gap: 1.5rem;
}

.verdicts select {
    width: auto;
    padding-right: 2rem;
}

.aside {
    margin: 0.75rem 0 0;
    color: var(--muted);
    font-size: 0.9375rem;
}

.complaints q {
    width: 100%;
}

.tiles {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(9.75rem, 1fr));
    gap: 0.75rem;
}

.tiles a,
.figures li {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.5rem;
    padding: 1rem 0.75rem;
    border-radius: var(--radius);
    background: var(--raised);
    color: var(--muted);
    text-decoration: none;
}

.tiles.figures {
    grid-template-columns: repeat(auto-fit, minmax(5.25rem, 1fr));
    margin-bottom: 1.25rem;
}

.figures li {
    align-content: start;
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
    margin: 0.375rem 0 0;
}

.tiles .waiting {
    background: var(--tint);
    color: var(--brand);
}

.tiles strong {
    width: 100%;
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
    padding: 0.5rem 0.75rem;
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
    padding-right: 2rem;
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
    margin-right: 0.75rem;
    padding: 0 1.25rem;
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
    min-width: 9rem;
    margin-top: 1rem;
}

main > .action {
    margin-top: 2rem;
}

.pair,
.slots {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(16rem, 1fr));
    column-gap: 1rem;
}

.pair > .field {
    margin-top: 0;
}

.pair + :is(.field, h2) {
    margin-top: 0;
}

.pair.tight {
    grid-template-columns: 1fr 1fr;
}

.slots {
    grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
    gap: 0.5rem;
}

.slots :has([value='']:checked) + :has([value='']:checked) {
    display: none;
}

.differences {
    margin-top: 0.75rem;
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
    grid-template-columns: repeat(auto-fill, minmax(15rem, 1fr));
    gap: 0.5rem 2rem;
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
    gap: 0.75rem;
    margin-bottom: 1rem;
}

.search .field {
    flex: 1 1 9rem;
    margin: 0;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
}

.chips label {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    min-height: 44px;
    padding: 0 0.875rem 0 0.75rem;
    border: 1px solid var(--line);
    border-radius: 22px;
    font-size: 0.9375rem;
    cursor: pointer;
}

.chips.stacked label {
    width: 100%;
    padding-block: 0.5rem;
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
    margin: 0.5rem 0;
}

.hours .field > p {
    grid-column: 2;
}

.special-day {
    display: flex;
    flex-wrap: wrap;
    align-items: start;
    column-gap: 0.75rem;
    padding: 0.5rem 0;
    border-bottom: 1px solid var(--line);
}

.special-day .field {
    flex: 1 1 14rem;
    margin: 0 0 0.25rem;
}

.special-day .check {
    align-self: end;
    margin: 0 0 0.25rem;
}

/* Most visits change one day at the top of this long form. */
.trading + .submit {
    position: sticky;
    bottom: 1rem;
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
    margin-top: 0.25rem;
}

.reveals:not(:has(:checked)) .field {
    display: none;
}

/* Photos */

.photos {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
    gap: 1rem 0.75rem;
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
    margin-bottom: 0.375rem;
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
    margin: 0.25rem 0 0;
}

.photos .decisions {
    display: grid;
    margin-top: 0.375rem;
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
    gap: 1rem;
    margin: -0.5rem -0.5rem 0.5rem;
    padding: 0.5rem;
    background: var(--background);
}

.toolbar button {
    flex: none;
    gap: 0.625rem;
}

.keys {
    display: flex;
    flex-wrap: wrap;
    gap: 0.25rem 0.875rem;
    margin: 0;
    font-size: 0.875rem;
}

.undo {
    margin: -0.75rem 0 0.5rem;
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
    gap: 0.125rem 1rem;
    margin-top: 0.625rem;
}

progress {
    grid-column: 1 / -1;
    width: 100%;
    height: 0.5rem;
    overflow: hidden;
    border: 0;
    border-radius: 0.25rem;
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
    gap: 0.125rem;
    margin-top: 0.75rem;
}

.thread p {
    max-width: 85%;
    margin: 0;
    padding: 0.5rem 0.875rem;
    border-radius: 18px;
    background: var(--raised);
    white-space: pre-wrap;
}

.thread small {
    padding: 0 0.375rem;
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
    column-gap: 1rem;
    margin-top: 1.25rem;
    padding-top: 0.375rem;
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
        margin-top: 0.375rem;
    }

    .facts .facts {
        display: block;
    }

    .decisions > * {
        padding-inline: 0.75rem;
    }

    thead,
    td:empty,
    button kbd {
        display: none;
    }

    tr {
        display: grid;
        padding: 0.625rem 0;
    }

    td {
        padding: 0;
    }

    .differences td {
        padding: 0.375rem 0.75rem;
    }

    .differences td::before {
        content: attr(data-heading);
        font-size: 0.8125rem;
        font-weight: 700;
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
        padding: 1.75rem 2.5rem 4rem;
        background: var(--background);
    }

    .sidebar {
        position: sticky;
        top: 0;
        display: flex;
        flex-direction: column;
        align-items: stretch;
        height: 100vh;
        padding: 1.25rem 0.75rem 0.5rem;
        overflow-y: auto;
    }

    .sidebar > a,
    .visitor {
        padding-inline: 0.75rem;
    }

    .sidebar nav {
        flex: none;
        flex-direction: column;
        margin: 1rem 0;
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
