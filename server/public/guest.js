/* global AbortSignal, document, DOMParser, location */

// The guest page works without this. It sends votes with no page load, and keeps the tally and the result current.

const REFRESH_MS = 4000;
const SLOWEST_REFRESH_MS = 30000;
const TIMEOUT_MS = 15000;
const TOO_MANY_REQUESTS = 429;

let lastRequest = Promise.resolve();
/** The id of the button whose vote the page says wasn't saved. */
let unsavedId;

function sayUnsaved(buttonId) {
    unsavedId = buttonId;
    const words = buttonId ? 'That vote wasn’t saved. Check your connection and try again.' : '';
    document.querySelectorAll('#problem').forEach(problem => (problem.textContent = words));
}

/** Changes only what differs, so that no button is taken from under a thumb or loses the focus. */
function patch(node, next) {
    if (node.name === 'vote' && node.id === next.id) {
        node.setAttribute('aria-pressed', next.getAttribute('aria-pressed'));
    } else if (node.cloneNode().isEqualNode(next.cloneNode()) && node.childNodes.length === next.childNodes.length) {
        [...next.childNodes].forEach((child, index) => patch(node.childNodes[index], child));
    } else if (node.id === 'problem' && next.id === 'problem') {
        // It stays up until the next vote.
        node.textContent ||= next.textContent;
    } else {
        node.replaceWith(next);
    }
}

/** One at a time, so that an older page can't replace a newer one. */
function load(options) {
    const request = lastRequest.then(async () => {
        const signal = AbortSignal.timeout(TIMEOUT_MS);
        const response = await fetch(location.pathname, {headers: {accept: 'text/html'}, signal, ...options});
        if (response.status >= 500 || response.status === TOO_MANY_REQUESTS) {
            throw new Error(response.statusText);
        }
        const next = new DOMParser().parseFromString(await response.text(), 'text/html');
        const stillJoining = document.getElementById('join') && next.getElementById('join');
        if (!stillJoining) {
            patch(document.querySelector('main'), next.querySelector('main'));
        }
        // Only the reply may have been lost. Or there is no such button left to try again.
        if (unsavedId && document.getElementById(unsavedId)?.getAttribute('aria-pressed') !== 'false') {
            sayUnsaved(undefined);
        }
    });
    lastRequest = Promise.allSettled([request]);
    return request;
}

async function sendVote(button) {
    const {form} = button;
    sayUnsaved(undefined);
    button.setAttribute('aria-busy', 'true');
    try {
        await load({method: 'POST', body: new URLSearchParams([...new FormData(form), ['vote', button.value]])});
        // This replaces an earlier vote for the place, which failed while it waited.
        if (unsavedId && form.elements.namedItem(unsavedId)) {
            sayUnsaved(undefined);
        }
    } catch {
        sayUnsaved(button.id);
    }
    button.removeAttribute('aria-busy');
}

function keepCurrent(wait) {
    const slower = Math.min(2 * wait, SLOWEST_REFRESH_MS);
    setTimeout(async () => {
        const [{status}] = await Promise.allSettled([document.hidden || load()]);
        keepCurrent(status === 'fulfilled' ? REFRESH_MS : slower);
    }, wait);
}

document.addEventListener('submit', event => {
    if (event.submitter?.name === 'vote') {
        event.preventDefault();
        sendVote(event.submitter);
    }
});
keepCurrent(REFRESH_MS);
