import {consoleRoutes} from '../../src/console/routes';
import type {Fixture} from '../fixture';
import {formsOn} from '../fixture/web';
import {consoleRules} from './pageRules';

export function csrfTokenOf({browser}): string {
    return browser?.page.querySelector('[name=csrf]')?.getAttribute('value') ?? '';
}

/** Each route of the console at a real address, with the forms that the console's own pages would post to it. */
export async function consoleCalls(fixture: Fixture) {
    const rules = consoleRules(fixture);
    const calls = consoleRoutes
        .filter(({path}) => path in rules)
        .map(route => {
            const [allowed, id] = rules[route.path];
            const url =
                fixture.server.url +
                route.path.replace(':placeId', fixture.cast.ana.premiumPlace.id).replace(':id', id);
            return {...route, allowed, url, visitor: fixture.cast[allowed[0]]};
        });
    const pages = calls.filter(({method}) => method === 'GET');
    const forms = (await Promise.all(pages.map(({visitor, url}) => formsOn(visitor, url)))).flat();
    return calls.map(call => ({...call, forms: forms.filter(({url}) => url === call.url).map(({fields}) => fields)}));
}
