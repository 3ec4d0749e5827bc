import assert from 'node:assert/strict';
import type {FormBrowser} from '../../dev/signIn/FormBrowser';
import {walkConsoleSignIn} from '../../dev/signIn/walkConsoleSignIn';
import {addModerator} from '../src/features/moderation/moderatorQueries';
import type {NewPlaceRow} from '../src/features/places/editing/editQueries';
import {ownerPath} from '../src/platform/http/addresses';
import {addPerson, newAddress} from './people';
import {addPlace} from './places';
import type {TestServer} from './server';

type Server = Pick<TestServer, 'context' | 'url' | 'inbox'>;

export async function signInModerator(server: Server, email = newAddress()) {
    await addModerator(server.context.db, email);
    return walkConsoleSignIn(server, email);
}

/** A new owner, of a Premium place unless told otherwise. `at` gives a path of their portal. */
export async function signInOwner(server: Server, fields: Partial<NewPlaceRow> = {}) {
    const owner = await addPerson(server, 'Kenji Mori');
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'premium', ...fields});
    const at = (...rest: string[]) => ownerPath(place, ...rest);
    return {owner, place, at, browser: await walkConsoleSignIn(server, owner.email)};
}

/** What a browser would post on a press of the first button with that label, after `typed` has replaced some fields. */
export function formBehind(browser: FormBrowser, label: string, typed: Record<string, string | string[]> = {}) {
    const button = browser.page.querySelectorAll('button').find(({text}) => text === label);
    const form = button?.closest('form');
    assert.ok(button && form, `There is no “${label}” on this page: ${browser.text}`);
    const fields = new URLSearchParams();
    for (const control of [...form.querySelectorAll('input, select, textarea'), button]) {
        const {name, type, value = type === 'checkbox' ? 'on' : ''} = control.attributes;
        const option = control.querySelector('option[selected]') ?? control.querySelector('option');
        if (name && !(name in typed) && (!['checkbox', 'radio'].includes(type!) || control.hasAttribute('checked'))) {
            fields.append(
                name,
                option?.getAttribute('value') ?? (control.tagName === 'TEXTAREA' ? control.text : value),
            );
        }
    }
    for (const [name, values] of Object.entries(typed)) {
        [values].flat().forEach(value => fields.append(name, value));
    }
    return {action: form.getAttribute('action') ?? browser.url, fields};
}

export async function submit(browser: FormBrowser, label: string, typed?: Record<string, string | string[]>) {
    const {action, fields} = formBehind(browser, label, typed);
    await browser.open(action, fields);
}

/** Presses Upload with that file, on the page that is open or on the one whose token is given. */
export async function upload(
    browser: FormBrowser,
    photo: Buffer,
    csrf = formBehind(browser, 'Upload').fields.get('csrf')!,
) {
    const {href} = browser.url;
    const body = new FormData();
    body.set('csrf', csrf);
    body.set('photo', new Blob([new Uint8Array(photo)]));
    const cookie = browser.cookies.getCookieStringSync(href);
    const {headers} = await fetch(href, {method: 'POST', body, headers: {cookie}, redirect: 'manual'});
    headers.getSetCookie().forEach(given => browser.cookies.setCookieSync(given, href));
    await browser.open(href);
}

/** The message under each refused field, by the field's name. */
export function fieldErrors({page}: FormBrowser) {
    return Object.fromEntries(
        page
            .querySelectorAll('[aria-invalid=true]')
            .map(control => [control.getAttribute('name'), control.closest('.field')?.querySelector('.error')?.text]),
    );
}

/** Fills the queue with photos that share an uploaded one's files, each a second newer than the last. */
export async function queueCopies({context: {db}}: Pick<Server, 'context'>, photo: {id: string}, count: number) {
    await db.raw(
        `insert into photos (restaurant_id, uploader_id, source, key, width, height, placeholder, created_at)
        select restaurant_id, uploader_id, source, key, width, height, placeholder, created_at + n * interval '1 second'
        from photos, generate_series(1, ?) as n where id = ?`,
        [count, photo.id],
    );
}
