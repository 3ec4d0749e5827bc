import {addPerson} from '../../server/test/people';
import {expect, test} from '../support/browser';

test('a phone keeps its person through a restart, on the server’s clock', async ({server, openPhone}) => {
    server.clock.set('2031-05-09T23:00:00Z');
    const phone = await openPhone(await addPerson(server));

    await phone.restart();

    await expect(phone.getByRole('tab', {name: 'Explore'})).toBeVisible();
    expect(await phone.evaluate(() => new Date().toString())).toMatch(/^Fri May 09 2031 19:0/);
});
