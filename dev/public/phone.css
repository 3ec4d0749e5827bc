/* What the system and the navigator draw on a phone. Nothing here may reach the app's own views. */

@font-face {
    font-family: Figtree-Regular;
    src: url('/static/fonts/Figtree-Regular.ttf');
}
@font-face {
    font-family: Figtree-Bold;
    src: url('/static/fonts/Figtree-Bold.ttf');
}
@font-face {
    font-family: Figtree-ExtraBold;
    src: url('/static/fonts/Figtree-ExtraBold.ttf');
}
@font-face {
    font-family: MaterialDesignIcons;
    src: url('icons/MaterialDesignIcons.ttf');
}

:root {
    color-scheme: light dark;
    --status-bar: 47px;
    --home-bar: 26px;
    --tab-bar: calc(50px + var(--home-bar));
}

* {
    scrollbar-width: none;
}

body {
    margin: 0;
    background: var(--background);
    color: var(--text);
}

html,
body,
#root {
    height: 100%;
    overflow: clip;
}

#root {
    position: relative;
    isolation: isolate;
}

/* With no screen in it, the page holds the bundler's error. */
#root:not(:has(*)) {
    padding: var(--status-bar) 16px;
    font: 12px monospace;
    white-space: pre-wrap;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > [style*='safe-area-inset-top'] {
    padding: var(--status-bar) 0 var(--home-bar) !important;
}

/* A phone shows focus in a text field by its caret alone. */
:is(input, textarea):focus {
    outline: none;
}

/* On a phone a multiline field grows with its text. */
textarea {
    field-sizing: content;
}

[data-text]::before {
    content: attr(data-text);
}

.glyph {
    font: 24px/1 MaterialDesignIcons;
}

.status-bar {
    position: absolute;
    inset: 0;
    display: flex;
    align-items: flex-start;
    gap: 6px;
    padding: 17px 30px 0 42px;
    font: 16px/18px Figtree-Bold;
    pointer-events: none;

    &[data-light='true'] {
        color: white;
    }
    time {
        flex: 1;
    }
    .glyph {
        font-size: 18px;
    }
    .glyph:last-child {
        rotate: 90deg;
        scale: 1.2;
    }
    &::after {
        content: '';
        position: absolute;
        inset: auto calc(50% - 67px) 8px;
        height: 5px;
        border-radius: 3px;
        background: currentColor;
    }
}

.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    background: var(--background);
    isolation: isolate;

    .above-tabs > & {
        bottom: var(--tab-bar);
    }
    &[data-visible='false'] {
        visibility: hidden;
        opacity: 0;
    }
    > .top-bar {
        padding-top: var(--status-bar);
    }
    > main {
        position: relative;
        display: flex;
        flex: 1;
        flex-direction: column;
        min-height: 0;
        overflow: clip;
    }
}

.unregistered {
    margin: auto;
    color: var(--muted);
    font: 16px Figtree-Regular;
}

:is(.top-bar, .tab-bar) button,
.map-pin {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:is(:active, :disabled) {
        opacity: 0.5;
    }
}

.top-bar {
    display: grid;
    grid-template: 44px / minmax(max-content, 1fr) auto minmax(max-content, 1fr);
    align-items: center;
    justify-items: start;
    padding-inline: 4px;
    border-bottom: 1px solid var(--line);
    color: var(--brand);
    font: 17px Figtree-Regular;

    button {
        min-width: 44px;
        height: 44px;
        padding-inline: 12px;
    }
    button:has(.glyph) {
        display: grid;
        place-items: center;
        padding: 0;
    }
    .back .glyph {
        font-size: 32px;
    }
    .title {
        grid-column: 2;
        max-width: 100%;
        margin: 0;
        overflow: hidden;
        color: var(--text);
        font: 17px Figtree-Bold;
        text-overflow: ellipsis;
        white-space: nowrap;
    }
    .right {
        display: flex;
        flex-direction: row-reverse;
        grid-column: 3;
        align-items: center;
        justify-self: end;
        font-family: Figtree-Bold;
    }
}

.tab-bar {
    position: absolute;
    inset: auto 0 0;
    display: flex;
    box-sizing: border-box;
    height: var(--tab-bar);
    padding-bottom: var(--home-bar);
    border-top: 1px solid var(--line);
    color: var(--muted);
    font: 12px Figtree-Regular;

    button {
        position: relative;
        display: grid;
        flex: 1;
        gap: 1px;
        place-content: center;
    }
    button[aria-selected='true'] {
        color: var(--brand);
        font-family: Figtree-Bold;
    }
    .badge {
        position: absolute;
        top: 3px;
        left: calc(50% + 6px);
        padding: 1px 6px;
        border-radius: 9px;
        background: var(--danger);
        color: var(--background);
        font: 12px/16px Figtree-Bold;
    }
}

.browser-sheet,
.date-picker {
    width: 100%;
    max-width: none;
    max-height: none;
    margin: auto 0 0;
    padding: 0;
    border: 0;
    border-radius: 16px 16px 0 0;
    background: var(--background);

    &::backdrop {
        background: #0007;
    }
}

.browser-sheet {
    display: grid;
    grid-template-rows: auto 1fr;
    height: calc(100% - var(--status-bar) - 8px);

    iframe {
        width: 100%;
        height: 100%;
        border: 0;
    }
}

.date-picker input {
    display: block;
    margin: 32px auto calc(32px + var(--home-bar));
    padding: 12px 20px;
    border: 0;
    border-radius: 12px;
    background: var(--raised);
    color: var(--text);
    font: 24px Figtree-Regular;
}

.map,
.leaflet-container,
video {
    position: absolute !important;
    inset: 0;
    width: 100%;
    height: 100%;
    isolation: isolate;
}

.map .leaflet-container {
    font: 10px Figtree-Regular;
    background: none;
    outline: none;
}

.map-pin {
    position: absolute;
    width: max-content;
    translate: -50% -50%;
}

button.map-pin {
    pointer-events: auto;
}
