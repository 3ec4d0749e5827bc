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
    font-size: var(--title);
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
    gap: 12px;
    margin-top: 20px;
}

.alternatives {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 16px;
    margin-top: 12px;
}

:is(button, .button).plain {
    padding-inline: 0;
    background: none;
    color: var(--brand);
}

main ul {
    padding-left: 1.25em;
}

main li + li {
    margin-top: 8px;
}

/* Privacy */

.strip {
    margin-top: 12px;
}

details + details {
    border-top: 1px solid var(--line);
}

summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 12px 0;
    font-weight: 700;
    cursor: pointer;
}

summary::-webkit-details-marker {
    display: none;
}

summary .icon {
    color: var(--muted);
}

[open] > summary .icon {
    rotate: 180deg;
}

details ul {
    margin: 0 0 16px;
}

@media print {
    ::details-content {
        content-visibility: visible;
    }
}

/* Home */

main .features {
    margin: 24px 0;
    padding: 0;
}

.features li {
    display: flex;
    gap: 14px;
    margin-top: 16px;
    color: var(--muted);
}

.features strong {
    display: block;
}

.features .icon {
    width: 44px;
    height: 44px;
    padding: 10px;
    border-radius: var(--radius);
    background: var(--tint);
    color: var(--brand);
}

main footer {
    margin-top: 32px;
    border-top: 1px solid var(--line);
    color: var(--muted);
    font-size: 0.875rem;
}

footer .alternatives {
    justify-content: start;
    column-gap: 20px;
    margin-top: -8px;
}
