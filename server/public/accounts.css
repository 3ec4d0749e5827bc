strong {
    color: var(--text);
}

input:focus-visible {
    outline-width: 2px;
    outline-offset: -1px;
}

input[aria-invalid='true'] {
    outline-color: var(--danger);
}

input.code {
    font-size: 1.625rem;
    font-weight: 700;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.35em;
    text-align: center;
}

input.code.long {
    font-size: 1.25rem;
    letter-spacing: 0.05em;
}

.actions {
    display: grid;
    gap: 0.75rem;
    margin-top: 1.25rem;
}

.alternatives {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 1rem;
    margin-top: 0.75rem;
}

:is(button, .button).plain {
    padding-inline: 0;
    background: none;
    color: var(--brand);
}

main ul {
    padding-left: 1.25rem;
}

main li + li {
    margin-top: 0.5rem;
}

dl {
    margin: 0;
}

dl > div {
    padding: 0.75rem 0;
}

dl > div + div {
    border-top: 1px solid var(--line);
}

dt {
    font-weight: 700;
}

dd {
    margin: 0;
    color: var(--muted);
}
