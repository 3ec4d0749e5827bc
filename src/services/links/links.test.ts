import fc from 'fast-check';
import {targetOf} from '../../factories/linkTarget';
import {createLinkRouter} from './createLinkRouter';

const SERVER = 'https://sevenish.test';

test.each([
    ['sevenish://place/p-1', 'Explore', 'Places/Show', {placeId: 'p-1'}],
    ['https://sevenish.test/p/p-1', 'Explore', 'Places/Show', {placeId: 'p-1'}],
    ['sevenish://plan/p-2/', 'People', 'Plans/Show', {planId: 'p-2'}],
    ['Sevenish://Thread/c-3#last', 'People', 'People/Thread', {conversationId: 'c-3'}],
    ['https://sevenish.test/invite/K7M2QX9P?from=mail', 'People', 'People/Invite', {code: 'K7M2QX9P'}],
])('%s leads to its screen', (url, tab, route, params) => {
    expect(targetOf(url, SERVER)).toEqual({tab, destination: {route, params}});
});

test.each([
    'app.sevenish.auth:/callback?code=1',
    'https://sevenish.test.example.com/invite/K7M2QX9P',
    'sevenish://place',
    'sevenish://place/../me',
    'sevenish://constructor/1',
    '',
])('“%s” leads nowhere', url => {
    expect(targetOf(url, SERVER)).toBeUndefined();
});

test('whatever a link holds, only a plain id reaches a screen', () => {
    const property = fc.property(fc.string(), tail => {
        const {placeId = 'none'} = targetOf(`sevenish://place/${tail}`, SERVER)?.destination.params ?? {};
        expect(placeId).toMatch(/^[\w-]+$/);
    });
    fc.assert(property, {seed: 7});
});

test('a link that fires twice at launch is followed once', () => {
    const showInTab = jest.fn();
    const router = createLinkRouter({navigator: {showInTab}, links: {watch() {}}, settings: {serverUrl: SERVER}});
    router.follow('sevenish://place/1');
    router.setTabsShowing(true);
    router.follow('sevenish://place/1');
    router.follow('sevenish://people');
    expect(showInTab.mock.calls.map(([tab]) => tab)).toEqual(['Explore', 'People']);
});

test('an invite and a guest link that both waited for a sign-in are both shown', async () => {
    const showInTab = jest.fn();
    const onTop = await new Promise(openModal => {
        const router = createLinkRouter({
            navigator: {showInTab, openModal},
            links: {watch() {}},
            settings: {serverUrl: SERVER},
        });
        router.follow(`${SERVER}/invite/K7M2QX9P`);
        router.follow(`${SERVER}/guest/t-1`);
        router.setTabsShowing(true);
    });
    expect(showInTab.mock.calls).toEqual([['People', {route: 'Plans/Join', params: {token: 't-1'}}]]);
    expect(onTop).toEqual({route: 'People/Invite', params: {code: 'K7M2QX9P'}});
});
