import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {noop, range} from 'es-toolkit';
import {openUserStorage} from '../session/userStorage';
import {createQueries, MOST_IDLE_QUERIES} from './createQueries';
import {MOST_STORED_CHARACTERS, persistCache} from './persistCache';

async function launchAs(userId, build = '1') {
    await jest.advanceTimersByTimeAsync(5000);
    const queries = new QueryClient();
    await persistCache(queries, {version: '1.0.0', build}).start({userId, storage: openUserStorage(userId)});
    return queries;
}

test('an answer comes back after a restart, for the same person on the same build', async () => {
    const queries = await launchAs('ada');
    queries.setQueryData(['saved'], ['Forno Nove']);
    expect((await launchAs('ben')).getQueryData(['saved'])).toBeUndefined();
    expect((await launchAs('ada')).getQueryData(['saved'])).toEqual(['Forno Nove']);
    expect((await launchAs('ada', '2')).getQueryData(['saved'])).toBeUndefined();
});

test('an answer whose reload failed is kept, and one that opts out is not', async () => {
    const queries = await launchAs('ada');
    queries.setQueryData(['saved'], 'old');
    await queries.fetchQuery({queryKey: ['saved'], queryFn: () => Promise.reject(new Error('Offline'))}).catch(noop);
    await queries.fetchQuery({queryKey: ['typed'], queryFn: () => 'private', meta: {persist: false}});
    const restored = await launchAs('ada');
    expect(restored.getQueryState(['saved'])).toMatchObject({data: 'old', status: 'success', isInvalidated: true});
    expect(restored.getQueryData(['typed'])).toBeUndefined();
});

test('only the newest answers that fit are stored, and only the first pages of a list', async () => {
    const queries = await launchAs('ada');
    const bulk = 'x'.repeat(MOST_STORED_CHARACTERS * 0.4);
    range(3).forEach(age => queries.setQueryData([age], bulk, {updatedAt: Date.now() - age}));
    queries.setQueryData(['list'], {pages: range(10), pageParams: range(10)});
    const restored = await launchAs('ada');
    expect(range(3).filter(age => restored.getQueryData([age]))).toEqual([0, 1]);
    expect(restored.getQueryData(['list'])).toEqual({pages: [0, 1, 2, 3], pageParams: [0, 1, 2, 3]});
});

test('many large searches leave room for an older answer of another kind', async () => {
    const queries = await launchAs('ada');
    const bulk = 'x'.repeat(MOST_STORED_CHARACTERS * 0.15);
    queries.setQueryData(['saved'], bulk, {updatedAt: Date.now() - 1000});
    range(20).forEach(age => queries.setQueryData(['search', age], bulk, {updatedAt: Date.now() - age}));
    const keys = (await launchAs('ada')).getQueriesData({}).map(([key]) => key);
    expect(keys).toEqual([['search', 0], ['search', 1], ['saved']]);
});

test('memory drops the oldest answers, but never one that is on screen', () => {
    const queries = createQueries({watch: noop}, {watch: noop});
    const show = index => new QueryObserver(queries, {queryKey: [index], enabled: false}).subscribe(noop);
    range(MOST_IDLE_QUERIES + 2).forEach(index => queries.setQueryData([index], 'kept', {updatedAt: index + 1}));
    show(0);
    show(50)();
    expect([0, 1, 2].map(index => queries.getQueryData([index]))).toEqual(['kept', undefined, 'kept']);
});
