/* global AbortSignal, crypto, document, DOMParser, history, location, navigator */

// The guest page works without this. It sends answers with no page load, and keeps the page current.

const REFRESH_MS = 4000;
const SLOWEST_REFRESH_MS = 30000;
const TIMEOUT_MS = 15000;
const TOO_MANY_REQUESTS = 429;

let lastRequest = Promise.resolve();
/** What the page says wasn't saved: its button, how that stood before, and the fields. */
let unsaved;

const pressedState = button => button.getAttribute('aria-pressed');

function sayProblem(words) {
    document.querySelectorAll('#problem').forEach(problem => (problem.textContent = words));
}

function sayUnsaved(attempt) {
    unsaved = attempt;
    sayProblem(attempt ? `That ${attempt.noun} wasn’t saved. Check your connection and try again.` : '');
}

function patchChildren(node, next) {
    const wanted = [...next.childNodes];
    for (const [index, child] of wanted.entries()) {
        const rest = [...node.childNodes].slice(index);
        const found = rest.findIndex(old => old.nodeName === child.nodeName && old.id === child.id);
        if (found === 0 || (found > 0 && child.id)) {
            rest.slice(0, found).forEach(old => old.remove());
            patch(rest[found], child);
        } else {
            node.insertBefore(child, rest[0] ?? null);
        }
    }
    [...node.childNodes].slice(wanted.length).forEach(old => old.remove());
}

/** Changes only what differs, so that no button is taken from under a thumb, and no field loses its text or the focus. */
function patch(node, next) {
    const holdsRefusal = node.id === 'problem' || (node.id === 'join' && node.querySelector('.error'));
    if (holdsRefusal || node.isEqualNode(next)) {
        return;
    }
    if (!node.attributes) {
        node.data = next.data;
        return;
    }
    const dropped = node.getAttributeNames().filter(name => !next.hasAttribute(name) && name !== 'aria-busy');
    dropped.forEach(name => node.removeAttribute(name));
    [...next.attributes].forEach(({name, value}) => node.setAttribute(name, value));
    patchChildren(node, next);
}

/** One at a time, so that an older page can't replace a newer one. Gives the words of a refusal, if there was one. */
function load(address, options) {
    const request = lastRequest.then(async () => {
        const signal = AbortSignal.timeout(TIMEOUT_MS);
        const response = await fetch(address, {headers: {accept: 'text/html'}, signal, ...options});
        const next = new DOMParser().parseFromString(await response.text(), 'text/html');
        const refusal = next.getElementById('problem')?.textContent;
        if (!refusal && (response.status >= 500 || response.status === TOO_MANY_REQUESTS)) {
            throw new Error(response.statusText);
        }
        document.title = next.title;
        patch(document.querySelector('main'), next.querySelector('main'));
        // Only the reply may have been lost. Or there is no such button left to try again.
        if (unsaved && (!unsaved.button.isConnected || pressedState(unsaved.button) !== unsaved.before)) {
            sayUnsaved(undefined);
        }
        return refusal;
    });
    lastRequest = Promise.allSettled([request]);
    return request;
}

function fieldsOf(button) {
    const fields = new URLSearchParams(new FormData(button.form));
    if (button.name) {
        fields.set(button.name, button.value);
    }
    if (fields.has('clientId')) {
        // Sent again under the same id, a message that did arrive isn't doubled.
        const isRetry = unsaved?.fields.get('body') === fields.get('body');
        fields.set('clientId', isRetry ? unsaved.fields.get('clientId') : crypto.randomUUID());
    }
    return fields;
}

async function send(button) {
    const {form} = button;
    const attempt = {button, noun: form.dataset.sends, before: pressedState(button), fields: fieldsOf(button)};
    const field = form.querySelector('input[name=body]');
    sayUnsaved(undefined);
    button.setAttribute('aria-busy', 'true');
    history.replaceState(null, '', location.pathname);
    try {
        const refusal = await load(location.pathname, {method: 'POST', body: attempt.fields});
        // This replaces an earlier answer to the same question, which failed while it waited.
        if (unsaved?.button.form === form) {
            sayUnsaved(undefined);
        }
        if (refusal) {
            sayProblem(refusal);
        } else if (field) {
            field.value = field.value.replace(attempt.fields.get('body'), '');
        }
    } catch {
        sayUnsaved(attempt);
    }
    button.removeAttribute('aria-busy');
}

function keepCurrent(wait) {
    const slower = Math.min(2 * wait, SLOWEST_REFRESH_MS);
    setTimeout(async () => {
        const [{status}] = await Promise.allSettled([document.hidden || load(location.pathname + location.search)]);
        keepCurrent(status === 'fulfilled' ? REFRESH_MS : slower);
    }, wait);
}

document.addEventListener('submit', event => {
    if (event.target.dataset.sends) {
        event.preventDefault();
        if (!event.submitter.hasAttribute('aria-busy')) {
            send(event.submitter);
        }
    }
});
document.addEventListener('click', async ({target}) => {
    if (target.id === 'copy') {
        const field = document.getElementById('personal-link');
        field.select();
        const [{status}] = await Promise.allSettled([navigator.clipboard.writeText(field.value)]);
        target.textContent = status === 'fulfilled' ? 'Copied' : 'Copy';
    }
});
document.body.classList.add('scripted');
keepCurrent(REFRESH_MS);
