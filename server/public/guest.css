h1 {
    margin-bottom: 0.25rem;
}

.when {
    margin: 0;
    font-size: 1.125rem;
    font-weight: 700;
}

.turnout,
.facts,
.tally,
footer {
    margin: 0;
    font-size: 0.875rem;
}

#problem {
    position: sticky;
    top: 0.5rem;
}

#problem:empty {
    margin: 0;
    padding: 0;
}

.invitation {
    margin: 1.25rem 0;
    padding: 1rem;
    border-radius: var(--radius);
    background: var(--tint);
}

.strip {
    margin: 1.25rem -1rem 0;
    padding: 0.3125rem 1rem;
    background: var(--raised);
    color: var(--muted);
    font-size: 0.875rem;
}

.place {
    display: grid;
    gap: 0.5rem;
    margin: 0 -1rem;
    padding: 0.875rem 1rem 0.75rem;
    border-bottom: 1px solid var(--line);
}

.summary {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 0.125rem 0.5rem;
}

.summary h3 {
    margin: 0;
    font-size: 1.0625rem;
}

.facts {
    display: flex;
    grid-column: 1 / -1;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.25rem 0.5rem;
}

.chip.closed {
    color: var(--danger);
}

.votes {
    display: flex;
    border-radius: var(--radius);
    background: var(--raised);
}

.votes button {
    flex: 1;
    padding: 0.25rem;
    border: 3px solid transparent;
    background-clip: padding-box;
}

.votes [aria-pressed='false'] {
    background: none;
    color: var(--muted);
    font-weight: 400;
}

.votes [aria-pressed='false'][aria-busy] {
    background: var(--line) padding-box;
    color: var(--text);
}

.winner {
    display: grid;
    gap: 0.5rem;
    margin-top: 1.25rem;
    padding: 1.25rem;
    border: 2px solid var(--brand);
    border-radius: 1rem;
}

.winner h2 {
    margin: 0;
    color: var(--brand);
    font-size: 0.875rem;
}

.winner h3 {
    margin-bottom: 0.25rem;
    font-size: 1.625rem;
    font-weight: 800;
    line-height: 1.2;
}

.winner > p {
    margin: 0;
}

.winner > .tally {
    margin-bottom: 0.5rem;
}

footer {
    margin-top: 1.5rem;
}
