import {parse, type HTMLElement} from 'node-html-parser';
import {CookieJar} from 'tough-cookie';

/** Just enough of a browser for plain pages: it keeps cookies, follows redirects and presses buttons. */
export class FormBrowser {
    url = new URL('about:blank');
    status = 0;
    page: HTMLElement = parse('');
    readonly cookies = new CookieJar();

    get text(): string {
        return this.page.querySelector('main')?.structuredText ?? '';
    }

    /** Stops at a page, or at an address that would open an app. */
    async open(address: string | URL, form?: Record<string, string> | URLSearchParams): Promise<void> {
        const url = new URL(address, this.url);
        const postedFromElsewhere = form && url.origin !== this.url.origin;
        this.url = url;
        if (!url.protocol.startsWith('http')) {
            return;
        }
        const response = await fetch(url.href, {
            method: form ? 'POST' : 'GET',
            body: form && new URLSearchParams(form),
            headers: {
                accept: 'text/html',
                cookie: postedFromElsewhere ? '' : this.cookies.getCookieStringSync(url.href),
            },
            redirect: 'manual',
        });
        response.headers.getSetCookie().forEach(cookie => this.cookies.setCookieSync(cookie, url.href));
        this.status = response.status;
        this.page = parse(await response.text());
        const next = response.headers.get('location');
        if (next) {
            await this.open(next);
        }
    }

    /** Presses the link or button with that label, after typing `fields` into its form. */
    async press(label: string, fields: Record<string, string> = {}): Promise<void> {
        const control = this.page.querySelectorAll('a, button').find(({text}) => text === label);
        const form = control?.closest('form');
        const href = control?.getAttribute('href');
        if (href) {
            return this.open(href);
        }
        if (!control || !form) {
            throw new Error(`There is no “${label}” on this page: ${this.text}`);
        }
        const preset = [...form.querySelectorAll('input[type=hidden]'), control].flatMap(({attributes}) =>
            attributes.name ? [[attributes.name, attributes.value]] : [],
        );
        return this.open(form.getAttribute('action') ?? this.url, {...Object.fromEntries(preset), ...fields});
    }
}
