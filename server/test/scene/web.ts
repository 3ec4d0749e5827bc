import {parse} from 'node-html-parser';
import type {FormBrowser} from '../../../dev/signIn/FormBrowser';
import {formBehind} from '../console';

export interface Visitor {
    browser?: FormBrowser;
    accessToken?(): Promise<string>;
}

/** One request for a page, with all that the visitor could show: their cookies, and the app's token too. */
export async function visit({browser, accessToken}: Visitor, url: string, request: RequestInit = {}) {
    const headers = {
        accept: 'text/html',
        cookie: browser?.cookies.getCookieStringSync(url) ?? '',
        ...(accessToken && {authorization: `Bearer ${await accessToken()}`}),
        ...request.headers,
    };
    return fetch(url, {method: request.body === undefined ? 'GET' : 'POST', ...request, headers, redirect: 'manual'});
}

/** What each button of a page would post, and where. */
export async function formsOn(visitor: Visitor, url: string) {
    const page = parse(await (await visit(visitor, url)).text());
    return page.querySelectorAll('form[method=post] button').map(button => {
        const {action, fields} = formBehind({page: button.closest('form'), url}, button.text);
        return {url: new URL(action, url).href.replace(/#.*/, ''), fields};
    });
}
