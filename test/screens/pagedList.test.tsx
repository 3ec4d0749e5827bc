import {randomUUID} from 'node:crypto';
import {Refusal} from '@sevenish/contract';
import {FlashList} from '@shopify/flash-list';
import {act, screen} from '@testing-library/react-native';
import {invalidate} from '../../src/services/api/keys';
import {press, startApp} from '../app/startApp';

const pageWith = (name, nextCursor = null) => ({
    items: [{kind: 'person', id: randomUUID(), name, photoUrl: null}],
    nextCursor,
});
const list = () => screen.UNSAFE_getByType(FlashList).props;
const pull = () => act(async () => list().refreshControl.props.onRefresh());

async function openList(listBlocks) {
    const app = await startApp({routes: {listBlocks}});
    await app.push('Settings/Blocked');
    await screen.findByText('Rex');
    return app;
}

test('a page that fails keeps the rows above it, and can be tried again', async () => {
    const slowDown = new Refusal('RATE_LIMITED', 'Slow down.');
    const app = await openList(({cursor}) => (cursor ? Promise.reject(slowDown) : pageWith('Rex', 'second')));
    await act(async () => list().onEndReached?.());
    await screen.findByText('Slow down.');
    app.server.routes.listBlocks = ({cursor}) => pageWith(`From the ${cursor} page`);
    await press('Try again');
    await screen.findByText('From the second page');
    expect(screen.getByText('Rex')).toBeOnTheScreen();
});

test('offline, the last rows stay under the banner, and reload by themselves afterwards', async () => {
    const app = await openList(() => pageWith('Rex'));
    app.server.reachable = false;
    await pull();
    await screen.findByText('Offline');
    expect(screen.getByText('Rex')).toBeOnTheScreen();
    app.server.routes.listBlocks = () => pageWith('Sam');
    app.server.reachable = true;
    await screen.findByText('Sam');
    expect(screen.queryByText('Offline')).toBeNull();
});

test('offline with no rows, the page says so and the banner does not repeat it', async () => {
    const app = await startApp({routes: {listBlocks: () => pageWith('Rex')}});
    app.server.reachable = false;
    await app.push('Settings/Blocked');
    await screen.findByText('No connection');
    expect(screen.queryByText('Offline')).toBeNull();
});

test('a stale list reloads when the person comes back to it', async () => {
    const app = await openList(() => pageWith('Rex'));
    await app.push('Settings/About');
    app.server.routes.listBlocks = () => pageWith('Sam');
    await app.back();
    expect(await screen.findByText('Sam')).toBeOnTheScreen();
});

test('a change made during the first load is not lost', async () => {
    const app = await startApp({routes: {listBlocks: () => new Promise(() => {})}});
    await app.push('Settings/Blocked');
    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    app.server.routes.listBlocks = () => pageWith('Sam');
    await act(() => invalidate(app.services.queries, 'listBlocks'));
    expect(await screen.findByText('Sam')).toBeOnTheScreen();
});

test('what the server has withdrawn is no longer shown', async () => {
    const app = await openList(() => pageWith('Rex'));
    app.server.routes.listBlocks = () => Promise.reject(new Refusal('NOT_FOUND', 'This is gone.'));
    await pull();
    await screen.findByText('This is gone.');
    expect(screen.queryByText('Rex')).toBeNull();
});
