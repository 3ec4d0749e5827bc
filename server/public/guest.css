h1 {
    margin-bottom: 4px;
}

main.column {
    padding-top: 4px;
}

.when {
    margin: 0;
    font-size: 1.125rem;
    font-weight: 700;
}

.details,
.tally {
    margin: 0;
    color: var(--muted);
    font-size: 0.875rem;
}

#facts:not(:empty),
#progress,
[role='search'] {
    margin-bottom: 16px;
}

#instructions {
    margin-block: 12px 16px;
}

#problem {
    position: sticky;
    top: 0.5rem;
    z-index: 1;
}

#problem:empty {
    margin: 0;
    padding: 0;
}

.invitation {
    margin: 16px 0;
    padding: 12px 16px;
    border-radius: var(--radius);
    background: var(--tint);
}

.invitation dt {
    margin-top: 8px;
    color: var(--muted);
    font-size: 0.875rem;
}

.invitation :is(dl, dd) {
    margin: 0;
}

.invitation dd {
    font-weight: 700;
}

.action {
    display: inline-flex;
    align-items: center;
    min-width: 44px;
    min-height: 44px;
    font-weight: 700;
    text-decoration: none;
}

.add {
    font-size: 0.875rem;
}

button:disabled,
[aria-busy] {
    opacity: 0.55;
}

button:disabled {
    cursor: default;
}

.row {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin: 0 -16px;
    padding: 12px 16px;
}

.row:not(:last-child) {
    border-bottom: 1px solid var(--line);
}

footer {
    border-top: 1px solid var(--line);
    font-size: 0.875rem;
}

footer p {
    margin: 12px 0;
}

footer p a {
    color: inherit;
}

/* Places */

.summary {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: start;
    column-gap: 8px;
}

.summary h3 {
    margin: 0;
    font-size: 1.0625rem;
}

.summary .action {
    justify-content: end;
    margin: -9px 0;
    font-size: 0.875rem;
}

.summary p {
    grid-column: 1 / -1;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 6px;
    margin: 4px 0 0;
}

.chips:empty {
    display: none;
}

.chip.closed {
    color: var(--danger);
}

.tally {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 12px;
}

.tally svg {
    flex: 1 1 4rem;
    min-width: 0;
    height: 6px;
    border-radius: 3px;
    background: var(--line);
}

.tally span {
    min-width: 8.75em;
    text-align: end;
    margin-left: auto;
}

.tally .yes {
    fill: var(--open);
}

.tally .fine {
    fill: var(--stars);
}

.tally .no {
    fill: var(--danger);
}

/* Answers */

.segments {
    display: flex;
    flex-wrap: wrap;
    border-radius: var(--radius);
    background: var(--raised);
}

.segments button {
    flex: 1;
    min-width: fit-content;
    padding: 4px 0;
    border: 3px solid transparent;
    background-clip: padding-box;
}

.segments [aria-pressed='false'] {
    background: none;
    color: var(--text);
    font-weight: 400;
}

.times {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 12px 0;
}

.times form {
    flex: 1 1 8.5rem;
}

.times button {
    flex-direction: column;
    width: 100%;
    height: 100%;
    padding: 6px 8px;
    border: 1px solid var(--line);
    background: none;
    color: var(--text);
    font-size: 0.9375rem;
    line-height: 1.3;
}

.times span {
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 400;
}

.times [aria-pressed='true'] {
    border-color: var(--brand);
    background: var(--tint);
    color: var(--brand);
}

.times [aria-pressed='true'] strong::before {
    display: inline-block;
    width: 0.7em;
    height: 0.4em;
    margin-right: 0.4em;
    border: solid;
    border-width: 0 0 2px 2px;
    content: '';
    transform: translateY(-0.25em) rotate(-45deg);
}

.pills {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
}

.pills p {
    width: 100%;
}

.pills button {
    padding-inline: 12px;
    border-radius: 22px;
    font-size: 0.875rem;
}

.pills [aria-pressed='false'] {
    background: var(--raised);
    color: var(--text);
}

.extras {
    display: flex;
    align-items: center;
}

.extras span {
    flex: 1;
}

.extras button {
    width: 44px;
    padding: 0;
    font-size: 1.25rem;
}

.extras output {
    min-width: 2.5rem;
    font-weight: 700;
    text-align: center;
}

/* The result keeps its colours in the dark, as in the app. */

.winner {
    margin: 12px 0 16px;
    padding: 16px;
    border-radius: 16px;
    background: linear-gradient(135deg, #3d2c8d, #5b43c4) #3d2c8d;
    color: #ffffff;
}

.winner h2 {
    margin: 0;
    color: #ddd6ff;
    font-size: 0.8125rem;
    text-transform: uppercase;
}

.winner h3 {
    margin: 2px 0;
    font-size: var(--title);
    font-weight: 800;
    line-height: 1.2;
}

.winner .details {
    color: inherit;
    font-size: 1rem;
}

.winner .chips + .details {
    margin-top: 8px;
}

.winner .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 14px;
}

.winner .button {
    flex: 1 1 8rem;
    padding-inline: 6px;
    outline-color: #ffffff;
    background: #ffffff;
    color: #3d2c8d;
}

.winner :is(.button.quiet, .chip:not(.closed, .special)) {
    background: #ffffff26;
    color: #ffffff;
}

/* The thread. Its box is laid out from the bottom, so that it opens at the latest message with no script. */

.messages {
    display: flex;
    flex-direction: column-reverse;
    max-height: 60vh;
    margin: 0 -16px;
    overflow-y: auto;
    outline-offset: -3px;
}

.messages ol {
    display: grid;
    gap: 8px;
    margin: 0;
    padding: 12px 16px;
    list-style: none;
}

.messages li {
    display: grid;
    justify-items: start;
    margin-right: 15%;
}

.messages .mine {
    justify-items: end;
    margin: 0 0 0 15%;
}

.messages .line {
    display: block;
    margin: 0;
    text-align: center;
}

.line,
.sender {
    padding: 0 10px;
    color: var(--muted);
    font-size: 0.8125rem;
}

time {
    white-space: nowrap;
}

.bubble,
.card {
    margin: 0;
    padding: 8px 14px;
    border-radius: 18px;
}

.bubble {
    background: var(--raised);
    white-space: pre-wrap;
}

.mine .bubble {
    background: var(--brand);
    color: var(--on-brand);
}

.card {
    display: grid;
    gap: 8px;
    width: 100%;
    padding-block: 12px;
    border: 1px solid var(--line);
}

.quick,
.composer {
    display: flex;
    gap: 8px;
}

#chat > form {
    margin-bottom: 12px;
}

.quick {
    flex-wrap: wrap;
    gap: 6px;
}

.quick button {
    flex: 1 0 auto;
    padding-inline: 6px;
    border: 1px solid var(--line);
    border-radius: 22px;
    background: none;
    color: var(--text);
    font-size: 0.875rem;
}

.composer input {
    min-width: 0;
    text-overflow: ellipsis;
}

.composer input::placeholder {
    color: var(--muted);
}

.composer button {
    flex: none;
    padding-inline: 16px;
}

body:not(.scripted) #copy {
    display: none;
}
