h1 {
    margin-bottom: 0.25rem;
}

main.column {
    padding-top: 0.25rem;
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
    margin-bottom: 1rem;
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
    margin: 1rem 0;
    padding: 0.75rem 1rem;
    border-radius: var(--radius);
    background: var(--tint);
}

.invitation p {
    margin: 0.25rem 0;
}

.action {
    display: inline-flex;
    align-items: center;
    min-width: 44px;
    min-height: 44px;
    font-weight: 700;
    text-decoration: none;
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
    gap: 0.5rem;
    margin: 0 -1rem;
    padding: 0.75rem 1rem;
}

.row:not(:last-child) {
    border-bottom: 1px solid var(--line);
}

footer {
    border-top: 1px solid var(--line);
    font-size: 0.875rem;
}

/* Places */

.summary {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: start;
    column-gap: 0.5rem;
}

.summary h3 {
    margin: 0;
    font-size: 1.0625rem;
}

.summary .action {
    justify-content: end;
    margin: -0.5625rem 0;
    font-size: 0.875rem;
}

.summary p {
    grid-column: 1 / -1;
}

.chips {
    display: flex;
    flex-wrap: wrap;
    gap: 0.25rem 0.375rem;
    margin: 0.25rem 0 0;
}

.chips:empty {
    display: none;
}

.chip.closed {
    color: var(--danger);
}

.tally {
    display: flex;
    align-items: center;
    gap: 0.75rem;
}

.tally svg {
    flex: 1;
    min-width: 0;
    height: 6px;
    border-radius: 3px;
    background: var(--line);
}

.tally span {
    min-width: 8.75em;
    text-align: end;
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
    border-radius: var(--radius);
    background: var(--raised);
}

.segments button {
    flex: 1;
    padding: 0.25rem;
    border: 3px solid transparent;
    background-clip: padding-box;
}

.segments [aria-pressed='false'] {
    background: none;
    color: var(--muted);
    font-weight: 400;
}

.times {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
    gap: 0.5rem;
    margin: 0.75rem 0;
}

.times button {
    flex-direction: column;
    width: 100%;
    height: 100%;
    padding: 0.375rem 0.5rem;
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
    gap: 0.375rem;
}

.pills p {
    width: 100%;
}

.pills button {
    padding-inline: 0.75rem;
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
    margin: 0.75rem 0 1rem;
    padding: 1rem;
    border-radius: 1rem;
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
    margin: 0.125rem 0;
    font-size: 1.625rem;
    font-weight: 800;
    line-height: 1.2;
}

.winner .details {
    color: inherit;
    font-size: 1rem;
}

.winner .chips + .details {
    margin-top: 0.5rem;
}

.winner .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
    margin-top: 0.875rem;
}

.winner .button {
    flex: 1 0 8rem;
    padding-inline: 0.375rem;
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
    margin: 0 -1rem;
    overflow-y: auto;
    outline-offset: -3px;
}

.messages ol {
    display: grid;
    gap: 0.5rem;
    margin: 0;
    padding: 0.75rem 1rem;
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
    padding: 0 0.625rem;
    color: var(--muted);
    font-size: 0.8125rem;
}

time {
    white-space: nowrap;
}

.bubble,
.card {
    margin: 0;
    padding: 0.5rem 0.875rem;
    border-radius: 1.125rem;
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
    gap: 0.5rem;
    width: 100%;
    padding-block: 0.75rem;
    border: 1px solid var(--line);
}

.quick,
.composer {
    display: flex;
    gap: 0.5rem;
}

#chat > form {
    margin-bottom: 0.75rem;
}

.quick {
    flex-wrap: wrap;
    gap: 0.375rem;
}

.quick button {
    flex: 1 0 auto;
    padding-inline: 0.375rem;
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
    padding-inline: 1rem;
}

body:not(.scripted) #copy {
    display: none;
}
