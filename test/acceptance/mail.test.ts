import type {Page} from '@playwright/test';
import {befriend} from '../../server/test/chat';
import {mailFor} from '../../server/test/mail';
import {addPerson} from '../../server/test/people';
import {addOpenPlaces, planOf} from '../../server/test/plans';
import {axeOn} from '../support/axe';
import {expect, test} from '../support/browser';

async function expectAccessible(page: Page) {
    const {violations} = await (await axeOn(page)).analyze();
    expect(violations.map(({id}) => id)).toEqual([]);
}

test('with no push, a member whose app is closed goes from the invitation to a counted vote and the result', async ({
    server,
    openPhone,
    page,
}) => {
    test.slow();
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    await befriend(ana, ben);
    const places = await addOpenPlaces(server, ['Yard Pizza', 'Zest']);
    const asShipped = {device: {hasPushGateway: false}};
    const [anas, bens] = [await openPhone(ana, asShipped), await openPhone(ben, asShipped)];
    await bens.setDevice({foreground: false});
    await expect.poll(() => server.db('sockets').whereNull('ticketHash')).toHaveLength(1);

    async function openMail(subject: string) {
        const mails = await mailFor(server, ben);
        expect(mails.map(mail => mail.subject)).toEqual([subject]);
        await page.goto('about:blank');
        await page.setContent(mails[0].html);
        await expectAccessible(page);
        return mails[0];
    }
    async function answer(group: string, name: string) {
        const button = page.getByRole('group', {name: group}).getByRole('button', {name});
        await button.click();
        await expect(page.locator('[aria-busy]')).toHaveCount(0);
    }

    const atSeven = {startsAt: '2026-06-12T23:00:00Z'};
    const {id} = await ana.call('createPlan', planOf(server, places, [ben], atSeven));
    await anas.jumpTo({route: 'Plans/Show', params: {planId: id}});

    await test.step('he votes from the invitation', async () => {
        await openMail('Ana invites you: Friday dinner, Fri, Jun 12, 7 PM');
        await page.getByRole('link', {name: 'Vote now'}).click();
        await expect(page.getByText('You’re here as Ben')).toBeVisible();
        await expectAccessible(page);
        await answer('Your vote for Yard Pizza', 'No');
        await answer('Your vote for Zest', 'Yes');
        await expect(anas.screen.getByText(/1 of 2 voted/)).toBeVisible();
    });

    await test.step('his vote decides it, and the result comes with a calendar file', async () => {
        for (const place of ['Yard Pizza', 'Zest']) {
            await anas
                .getByRole('radiogroup', {name: `Your vote for ${place}`})
                .getByRole('radio', {name: 'Yes'})
                .click();
        }
        await expect.poll(async () => (await ana.call('getPlan', {id})).state).toBe('decided');
        const {calendar} = await openMail('It’s decided: Friday dinner at Zest, Fri, Jun 12, 7 PM');
        expect(calendar).toContain('SUMMARY:Friday dinner at Zest');
        expect(await mailFor(server, ana)).toEqual([]);
    });

    await test.step('unsubscribing stops it', async () => {
        await page.getByRole('link', {name: 'Unsubscribe'}).click();
        await expectAccessible(page);
        await page.getByRole('button', {name: 'Unsubscribe'}).click();
        await expect(page.getByRole('heading', {name: 'You’re unsubscribed'})).toBeVisible();
        await ana.call('cancelPlan', {id});
        expect(await mailFor(server, ben)).toEqual([]);
        expect(await page.context().cookies()).toEqual([]);
    });

    await test.step('what he missed waits in the app', async () => {
        await bens.setDevice({foreground: true});
        await bens.openTab('People');
        await bens.getByRole('button', {name: 'Notifications, 3 new'}).click();
        await bens.getByRole('button', {name: /^New, Friday dinner, This plan was cancelled/}).click();
        await expect(bens.screen.getByRole('button', {name: /^New, /})).toHaveCount(0);
        await expect.poll(async () => (await ben.call('listNotices', {unseen: true})).items).toEqual([]);

        await bens.jumpTo({route: 'Settings/List'});
        await expect(bens.screen.getByText(/only while the app is open/)).toBeVisible();
        await expect(bens.getByRole('button', {name: 'E-mail me what I miss, Off'})).toBeVisible();
    });
});
