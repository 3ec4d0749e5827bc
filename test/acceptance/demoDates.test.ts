import {seedTowns} from '../../dev/demo';
import {seedCrews} from '../../dev/demo/crews';
import {seedPeople} from '../../dev/demo/people';
import {seedPlans} from '../../dev/demo/plans';
import {expect, test} from '../support/browser';

const MOMENTS = {
    'the night that the clocks go forward': '2027-03-14T03:00-07:00',
    'the middle of a Friday dinner': '2027-06-11T19:30-07:00',
    'the first minutes of a Saturday': '2027-07-10T00:05-07:00',
    'two days before Thanksgiving': '2027-11-23T09:00-08:00',
    'two days before Christmas': '2027-12-23T09:00-08:00',
    'Christmas Eve': '2028-12-24T09:00-08:00',
    'the week after a Christmas on a Friday': '2037-12-31T23:55-08:00',
};

test('the demo town gets its two plans and its crew’s three dinners, whenever it is seeded', async ({server}) => {
    const demo = await seedTowns(server.context);
    await seedPeople(demo);
    for (const [name, moment] of Object.entries(MOMENTS)) {
        await test.step(name, async () => {
            const earlierIds = await server.db('plans').pluck('id');
            server.clock.set(moment);
            await seedPlans(demo);
            await seedCrews(demo);
            const plans = await server.db('plans').whereNotIn('id', earlierIds);
            const eaten = plans.filter(({winnerId, startsAt}) => winnerId && new Date(startsAt) < new Date(moment));
            expect([plans.length, eaten.length]).toEqual([5, 3]);
        });
    }
});
