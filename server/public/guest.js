/* global AbortSignal, document, DOMParser, location */

// The guest page works without this. It sends votes with no page load, and keeps the tally and the result current.

const REFRESH_MS = 4000;
const TIMEOUT_MS = 15000;

const main = document.querySelector('main');
let shown = main.innerHTML;
let lastRequest = Promise.resolve();

function show(html) {
    const next = new DOMParser().parseFromString(html, 'text/html').querySelector('main');
    const stillJoining = main.querySelector('#join') && next.querySelector('#join');
    if (next.innerHTML !== shown && !stillJoining) {
        const focusedId = document.activeElement.id;
        shown = next.innerHTML;
        main.replaceChildren(...next.childNodes);
        document.getElementById(focusedId)?.focus({preventScroll: true});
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
        show(await response.text());
    });
    lastRequest = request.catch(() => {});
    return request;
}

async function sendVote(body) {
    const problem = () => document.getElementById('problem');
    problem().textContent = '';
    try {
        await load({method: 'POST', body});
    } catch {
        problem().textContent = 'That vote wasn’t saved. Check your connection and try again.';
    }
}

async function keepCurrent() {
    if (!document.hidden) {
        await Promise.allSettled([load()]);
    }
    setTimeout(keepCurrent, REFRESH_MS);
}

main.addEventListener('submit', event => {
    if (event.submitter?.name === 'vote') {
        event.preventDefault();
        sendVote(new URLSearchParams([...new FormData(event.target), ['vote', event.submitter.value]]));
    }
});
setTimeout(keepCurrent, REFRESH_MS);
