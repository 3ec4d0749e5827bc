/* global document, DOMParser, getComputedStyle, Image, sessionStorage, window */

// Every page works without this file. It adds keys, questions and small comforts.

const REFRESH_MS = 10_000;
const RESEND_AFTER_MS = 10_000;
const DAY = new Intl.DateTimeFormat('en-US', {dateStyle: 'medium', timeZone: 'UTC'});

const find = selector => document.querySelector(selector);
const findAll = selector => [...document.querySelectorAll(selector)];

function guardForms() {
    const edited = new Set(findAll('[data-unsaved]'));
    let sent;
    document.addEventListener('input', ({target}) => target.form?.querySelector('.submit') && edited.add(target.form));
    document.addEventListener('submit', event => {
        const {question} = event.submitter?.dataset ?? {};
        const isRepeat = sent?.form === event.target && event.timeStamp - sent.at < RESEND_AFTER_MS;
        // eslint-disable-next-line no-alert
        if (isRepeat || (question && !window.confirm(question))) {
            event.preventDefault();
        } else {
            sent = {form: event.target, at: event.timeStamp};
            edited.delete(event.target);
        }
    });
    window.addEventListener('pageshow', () => (sent = undefined));
    window.addEventListener('beforeunload', event => edited.size > 0 && event.preventDefault());
}

/** A decision reloads its page, which would send the moderator back to the top of a long list. */
function keepPlaceInList() {
    const key = `scroll ${window.location.href}`;
    const top = Number(sessionStorage.getItem(key));
    sessionStorage.removeItem(key);
    if (top && find('.notice[role]')) {
        window.scrollTo({top});
    }
    for (const form of findAll('.decisions')) {
        form.addEventListener('submit', () => sessionStorage.setItem(key, window.scrollY));
    }
}

function helpWithFields() {
    for (const picker of findAll('.date [type=date]')) {
        picker.addEventListener('click', () => picker.showPicker());
        picker.addEventListener('change', () => {
            picker.parentElement.firstElementChild.value = picker.value && DAY.format(picker.valueAsDate);
        });
    }
    for (const button of findAll('[data-copy-hours]')) {
        const [monday, ...others] = button.parentElement.querySelectorAll('input');
        button.addEventListener('click', () => others.forEach(day => (day.value = monday.value)));
    }
}

/** Only while someone is looking: fetching a thread marks it as read, which holds back the reminder mail. */
function keepFresh(region) {
    setInterval(async () => {
        const response = document.hasFocus() && (await fetch(region.dataset.live).catch(() => undefined));
        const page = response?.ok && new DOMParser().parseFromString(await response.text(), 'text/html');
        const fresh = page && page.querySelector('[data-live]');
        if (fresh && !fresh.isEqualNode(region) && !region.contains(document.activeElement)) {
            region.replaceChildren(...fresh.childNodes);
        }
    }, REFRESH_MS);
}

function addPhotoKeys() {
    const tiles = findAll('.photo-queue li');
    const viewer = find('dialog');
    const earlierMarks = [];

    // Marks outlast the page, so that undoing a review doesn't turn its rejections into approvals.
    for (const select of findAll('.photo-queue select')) {
        select.value ||= sessionStorage.getItem(select.name) ?? '';
        select.addEventListener('change', () => sessionStorage.setItem(select.name, select.value));
    }

    function mark(tile, choice) {
        const select = tile.querySelector('select');
        const before = select.selectedIndex;
        select.selectedIndex = choice;
        select.dispatchEvent(new window.Event('change'));
        viewer.close();
        tile.focus();
        return before;
    }

    function toggleViewer(tile) {
        viewer.replaceChildren(Object.assign(new Image(), {src: tile.dataset.full, alt: ''}));
        return viewer.open ? viewer.close() : viewer.showModal();
    }

    let current = tiles[0];
    function actionFor(key, inControl) {
        if (key === 'u') {
            return () => (earlierMarks.length > 0 ? mark(...earlierMarks.pop()) : find('.undo button')?.click());
        }
        if (!current) {
            return undefined;
        }
        if (key === 'a') {
            // Nobody has seen a photo that is still loading.
            return () => document.readyState === 'complete' && find('.toolbar button').click();
        }
        if (/^\d$/.test(key) && Number(key) < current.querySelector('select').length) {
            return () => earlierMarks.push([current, mark(current, Number(key))]);
        }
        if (inControl) {
            return undefined;
        }
        const columns = getComputedStyle(current.parentElement).gridTemplateColumns.split(' ').length;
        const step = {arrowleft: -1, arrowright: 1, arrowup: -columns, arrowdown: columns}[key];
        return key === ' '
            ? () => toggleViewer(current)
            : step && (() => tiles[tiles.indexOf(current) + step]?.focus());
    }

    document.addEventListener('keydown', event => {
        const isPlain = !event.ctrlKey && !event.metaKey && !event.altKey && !event.target.closest('.sidebar');
        const action = isPlain && actionFor(event.key.toLowerCase(), event.target.matches('a, button, select'));
        if (action) {
            event.preventDefault();
            if (!event.repeat || event.key.startsWith('Arrow')) {
                action();
            }
        }
    });
    tiles.forEach(tile => tile.addEventListener('focusin', () => (current = tile)));
    viewer?.addEventListener('click', () => viewer.close());
    current?.focus({preventScroll: true});
}

guardForms();
helpWithFields();
findAll('[data-live]').forEach(keepFresh);
if (find('.photo-queue, .undo')) {
    addPhotoKeys();
}
find('.sidebar [aria-current]')?.scrollIntoView({block: 'nearest', inline: 'center'});
keepPlaceInList();
find('[data-live] + .reply')?.scrollIntoView({block: 'end'});
find('[aria-invalid=true]')?.focus();
