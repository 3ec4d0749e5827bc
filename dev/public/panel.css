body {
    background: var(--tint);
    font-size: 0.875rem;
    line-height: 1.35;
}

#root {
    display: flex;
    justify-content: center;
    gap: 32px;
    height: 100dvh;
    padding-inline: 24px;
}

.phone {
    position: relative;
    flex: none;
    align-self: center;
    box-sizing: content-box;
    width: 390px;
    height: min(844px, 100dvh - 44px);
    overflow: hidden;
    border: 10px solid #0b0914;
    border-radius: 52px;
    background: var(--background);
    box-shadow:
        0 0 0 2px #4a4560,
        0 24px 60px #1c183055;

    iframe {
        display: block;
        width: 100%;
        height: 100%;
        border: 0;
    }
}

.home-screen {
    position: absolute;
    inset: 0;
    flex-direction: column;
    gap: 12px;
    border-radius: 0;
    background: #14111fd9;
    color: white;
    font-size: 1rem;
    backdrop-filter: blur(16px);
}

.handoff {
    position: absolute;
    inset: 100px 12px auto;
    padding: 12px 16px;
    border-radius: 18px;
    background: var(--raised);
    box-shadow: 0 6px 24px #0005;
    visibility: hidden;
    animation: shown 4s;

    small {
        display: block;
        font-size: inherit;
    }
    b {
        display: block;
    }
}

@keyframes shown {
    from {
        visibility: visible;
    }
}

.panel {
    display: grid;
    flex: 0 1 700px;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    align-content: start;
    gap: 0 12px;
    padding-block: max(12px, 50dvh - 432px) 0;
    overflow-y: auto;

    header {
        display: flex;
        flex-wrap: wrap;
        grid-column: 1 / -1;
        align-items: center;
        gap: 0 20px;
        margin-bottom: 8px;
        font-weight: 700;
    }
    header a {
        padding-block: 12px;
    }
    h1 {
        margin: 0 auto 0 0;
    }
    section {
        margin-bottom: 12px;
        padding: 14px 16px;
        border-radius: 16px;
        background: var(--background);
    }
    h2 {
        display: flex;
        align-items: center;
        justify-content: space-between;
        margin: 0 0 6px;
        font-size: 1rem;
    }
    p {
        margin: 0;
        white-space: pre-wrap;
    }
    small {
        display: block;
        color: var(--muted);
        font-size: 0.8125rem;
        font-weight: 400;
    }
    button,
    select,
    input:not([type='checkbox']) {
        min-height: 34px;
        padding: 4px 12px;
        border-color: var(--line);
        border-radius: 10px;
    }
    button {
        font-size: 0.875rem;
        flex: none;
    }
    form {
        display: flex;
        align-items: end;
        gap: 8px;
    }
    form button {
        width: 64px;
    }
    .console-logins button {
        flex: auto;
        width: auto;
        margin-top: 8px;
        padding-inline: 6px;
    }
    label:not(.switch) {
        display: grid;
        flex: 1;
        gap: 2px;
        margin-top: 8px;
        color: var(--muted);
    }
    label > * {
        color: var(--text);
    }

    .row {
        justify-content: space-between;
        gap: 8px;
        width: calc(100% + 16px);
        margin-inline: -8px;
        padding: 5px 8px;
        background: none;
        color: inherit;
        text-align: start;

        &:hover {
            background: var(--tint);
        }
    }
}

.switch {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
    cursor: pointer;

    input[role='switch'] {
        width: 38px;
        height: 22px;
        padding: 0;
        border: 0;
        background: radial-gradient(circle, var(--background) 8px, transparent 9px) left / 22px no-repeat var(--muted);
        cursor: inherit;
        transition: background 0.15s;
        appearance: none;

        &:checked {
            background-color: var(--brand);
            background-position: right;
        }
    }
}

.tray {
    max-height: 200px;
    margin: 0 -8px;
    padding: 0 8px;
    overflow-y: auto;

    li {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
        padding-block: 6px;
        border-top: 1px solid var(--line);
    }
    summary {
        display: block;
        cursor: pointer;
    }
    details p {
        margin-top: 6px;
    }
}

.panel-toggle {
    display: none;
}

/* In a narrow window the phone is the whole of it, and a button in its status bar brings the panel over it. */
@media (width < 780px) {
    #root {
        padding: 0;
    }

    .phone {
        width: 100%;
        height: 100%;
        border: 0;
        border-radius: 0;
        box-shadow: none;
    }

    .panel-toggle {
        position: fixed;
        z-index: 1;
        top: 9px;
        display: block;
        min-height: 32px;
        padding: 0 16px;
        border-radius: 16px;
        background: black;
        color: white;
        font-size: 0.8125rem;
    }

    .panel {
        position: fixed;
        inset: 0;
        padding: 52px 12px 0;
        background: var(--tint);

        h1 {
            width: 100%;
        }
    }

    [aria-expanded='false'] + .panel {
        display: none;
    }
}
