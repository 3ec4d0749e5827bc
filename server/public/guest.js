/* global AbortSignal, document, DOMParser, location */

// The guest page works without this. It sends votes with no page load, and keeps the tally and the result current.

const REFRESH_MS = 4000;
const TIMEOUT_MS = 15000;

let lastRequest = Promise.resolve();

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
        if (response.status >= 500) {
            throw new Error(response.statusText);
        }
        const next = new DOMParser().parseFromString(await response.text(), 'text/html');
        const stillJoining = document.getElementById('join') && next.getElementById('join');
        if (!stillJoining) {
            patch(document.querySelector('main'), next.querySelector('main'));
        }
    });
    lastRequest = Promise.allSettled([request]);
    return request;
}

async function sendVote(button) {
    const problem = document.getElementById('problem');
    problem.textContent = '';
    button.setAttribute('aria-busy', 'true');
    try {
        await load({method: 'POST', body: new URLSearchParams([...new FormData(button.form), ['vote', button.value]])});
    } catch {
        problem.textContent = 'That vote wasn’t saved. Check your connection and try again.';
    }
    button.removeAttribute('aria-busy');
}

async function keepCurrent() {
    if (!document.hidden) {
        await Promise.allSettled([load()]);
    }
    setTimeout(keepCurrent, REFRESH_MS);
}

document.addEventListener('submit', event => {
    if (event.submitter?.name === 'vote') {
        event.preventDefault();
        sendVote(event.submitter);
    }
});
setTimeout(keepCurrent, REFRESH_MS);
