import {addPerson} from '../../server/test/people';
import {cameraPhoto, decidePhotos} from '../../server/test/photos';
import {addPlaces, everyDay, metersNorth, TOWN_CENTER} from '../../server/test/places';
import {expect, test} from '../support/browser';
import {drag} from '../support/finger';
import {settle} from '../support/settle';

const panel = phone => phone.getByRole('region', {name: 'Results'});
const rows = phone => panel(phone).getByRole('button', {name: /, (Open|Closed|Hours unknown)/});
const button = (phone, name) => phone.getByRole('button', {name, exact: true});

function recordRequests(phone) {
    const requests = [];
    phone.on('request', request => requests.push(request.url() + (request.postData() ?? '')));
    return {all: requests, searches: () => requests.filter(url => url.includes('/restaurants?'))};
}

test('check 3: a place open 18:00 to 02:00 is found by Open now at 01:00', async ({server, openPhone}) => {
    server.clock.set('2027-01-16T01:00:00-05:00');
    await addPlaces(server, [
        {name: 'Night Owl Noodles', ...metersNorth(159), hours: [{weekday: 5, opens: '18:00', closes: '02:00'}]},
        {name: 'Early Bird', ...metersNorth(161), hours: everyDay('07:00', '19:00')},
        {name: 'Mystery Grill', ...metersNorth(500)},
    ]);
    const phone = await openPhone(await addPerson(server));
    await expect(rows(phone)).toHaveText([
        /Night Owl Noodles520 ft/,
        /Early Bird0.1 mi.*Closed · opens at 7\sAM/,
        /Mystery Grill.*Hours unknown/,
    ]);

    await phone.getByRole('checkbox', {name: 'Open now'}).click();

    await expect(rows(phone)).toHaveText([/Night Owl Noodles.*until 2\sAM/]);
    await expect(rows(phone).getByText('Open', {exact: true})).toBeVisible();

    await button(phone, 'Pin: Night Owl Noodles').click();
    await expect(phone.getByRole('listitem', {name: 'Today, Saturday, Closed'})).toBeVisible();
    await expect(phone.getByRole('listitem', {name: 'Friday night, 6 PM – 2 AM'})).toBeVisible();
});

test('two people in one grid cell send the same requests and see their own distances', async ({server, openPhone}) => {
    await addPlaces(server, [
        {name: 'North Noodles', ...metersNorth(150)},
        {name: 'South Noodles', ...metersNorth(-140)},
    ]);

    async function explore(position, expectedRows) {
        const phone = await openPhone(await addPerson(server), {device: {position}});
        await expect(rows(phone)).toHaveText(expectedRows);
        const requests = recordRequests(phone);
        await phone.restart();
        await expect(panel(phone)).toContainText('2 places nearby');
        await drag(phone, [60, 280], [120, 280]);
        await button(phone, 'Search this area').click();
        await settle(phone);
        await phone.getByRole('searchbox').fill('noodles');
        await expect(panel(phone)).toContainText('2 matches in this area');

        await expect(rows(phone)).toHaveText(expectedRows);
        expect(requests.all.join()).not.toContain(String(position.lat).slice(0, 7));
        return requests.searches();
    }

    const first = await explore(metersNorth(100), [/North Noodles160 ft/, /South Noodles0.1 mi/]);
    const second = await explore({...metersNorth(-110), lng: TOWN_CENTER.lng + 0.0004}, [
        /South Noodles150 ft/,
        /North Noodles0.2 mi/,
    ]);

    expect(first).toHaveLength(3);
    expect(second).toEqual(first);
});

test('pins group and part, the map pans to new places, and the panel and a row’s photos drag', async ({
    server,
    openPhone,
}) => {
    const ids = await addPlaces(server, [
        {name: 'Twin One', ...metersNorth(600)},
        {name: 'Twin Two', ...metersNorth(650)},
        {name: 'South End', ...metersNorth(-1500)},
        {name: 'Across Town', lng: TOWN_CENTER.lng + 0.05},
    ]);
    const ana = await addPerson(server);
    const upload = async () => ana.call('uploadPhoto', {restaurantId: ids[3], photo: await cameraPhoto()});
    await decidePhotos(server, await upload(), await upload());
    const phone = await openPhone(ana);
    const panelTop = async () => (await panel(phone).boundingBox()).y;

    await expect(rows(phone)).toHaveCount(3);
    await expect(button(phone, 'Search this area')).toBeHidden();
    await button(phone, 'Pin: 2 places').click();
    await expect(button(phone, 'Pin: Twin One')).toBeInViewport();
    await button(phone, 'Search near me').click();
    await expect(button(phone, 'Pin: 2 places')).toBeInViewport();
    await expect(button(phone, 'Search this area')).toBeHidden();

    await drag(phone, [320, 250], [40, 250]);
    await button(phone, 'Search this area').click();
    await expect(rows(phone)).toHaveText([/Across Town2.6 mi/]);

    await settle(phone);
    const row = await rows(phone).boundingBox();
    const secondPhotoLeft = async () => (await rows(phone).locator('img[src*=thumbnail]').nth(1).boundingBox()).x;
    await drag(phone, [95, row.y + 50], [25, row.y + 50]);
    await expect.poll(secondPhotoLeft).toBe(16);
    await drag(phone, [250, row.y + 40], [250, row.y - 180]);
    await expect.poll(panelTop).toBeLessThan(170);
    await expect(button(phone, 'Show the map')).toBeVisible();
    await drag(phone, [100, (await panelTop()) + 30], [100, 740]);
    await expect(rows(phone)).not.toBeInViewport();
    await button(phone, 'Show the list').click();
    await rows(phone).click();
    await button(phone, 'Directions').click();
    await expect
        .poll(async () => (await phone.device()).handoffs)
        .toMatchObject([{kind: 'directions', text: expect.stringContaining('Across Town')}]);
});

test('Refine narrows by price, cuisine, amenity and a time on the restaurant’s clock', async ({server, openPhone}) => {
    server.clock.set('2027-01-15T12:00:00Z');
    const wanted = {priceLevel: 2, cuisines: ['thai'], amenities: ['wifi'], hours: everyDay('17:00', '22:00')};
    await addPlaces(server, [
        {...wanted, name: 'Just Right'},
        {...wanted, name: 'Closes Early', hours: everyDay('11:00', '19:00')},
        {...wanted, name: 'No Price', priceLevel: null},
        {...wanted, name: 'Not Thai', cuisines: ['pizza']},
        {...wanted, name: 'No Wi-Fi', amenities: []},
    ]);
    const phone = await openPhone(await addPerson(server), {timezoneId: 'Europe/London'});
    await expect(panel(phone)).toContainText('5 places nearby');

    await button(phone, 'Refine').click();
    await phone.getByRole('radio', {name: 'Open at'}).click();
    await phone.getByRole('button', {name: /^Time, /}).click();
    await phone.pickDate('20:00');
    for (const name of ['$$', 'Thai', 'Wi-Fi']) {
        await phone.getByRole('checkbox', {name, exact: true}).click();
    }
    await button(phone, 'Show places').click();
    await expect(panel(phone)).toContainText('1 place open Fri 8 PM');
    await expect(rows(phone)).toHaveText([/Just Right.*Open then until 10\sPM/]);

    await settle(phone);
    await button(phone, 'Rating').click();
    await phone.getByRole('radio', {name: '4+ stars'}).click();
    await button(phone, 'Show places').click();
    await button(phone, 'No places match — clear filters').click();
    await expect(panel(phone)).toContainText('5 places nearby');
});

test('typed words become chips, a thin result is cured, a slip is forgiven, and results start a plan', async ({
    server,
    openPhone,
}) => {
    await addPlaces(server, [
        {name: 'Greenhouse', ...metersNorth(100), amenities: ['vegan', 'outdoor_seating']},
        {name: 'Cedar House', ...metersNorth(-300), amenities: ['vegan']},
        {name: 'Five Leaves', ...metersNorth(500), amenities: []},
    ]);
    const phone = await openPhone(await addPerson(server));
    const requests = recordRequests(phone);
    const field = phone.getByRole('searchbox');

    await field.fill('vegan with a patio');
    await field.press('Enter');
    await expect(rows(phone)).toHaveText([/Greenhouse/]);
    await expect(button(phone, 'Pin: Greenhouse')).toContainText('Greenhouse');
    await expect(button(phone, 'Show 2 places with unknown amenities')).toBeVisible();
    expect(requests.searches()).toHaveLength(1);

    await field.fill('fiv leavs');
    await expect(rows(phone)).toHaveText([/Five Leaves/]);
    await expect(panel(phone)).toContainText('these results are approximate');
    await field.fill('testvile');
    await button(phone, 'Go to Testville').click();
    await expect(panel(phone)).toContainText('3 places in Testville');

    await field.click();
    await settle(phone);
    await button(phone, 'vegan with a patio').click();
    await phone.getByRole('button', {name: /^Remove Outdoor seat/}).click();
    await expect(field).toHaveValue('vegan');
    await button(phone, 'Start a vote').click();
    await phone.getByRole('checkbox', {name: 'Greenhouse'}).click();
    await rows(phone).last().click();
    await settle(phone);
    await button(phone, 'Vote on these 2').click();
    await expect(phone.screen.getByText('New plan')).toBeVisible();
    await expect(phone.screen.getByRole('checkbox', {name: 'Cedar House'})).toBeChecked();
});

test('with location denied there are no distances, and offline the last results outlast a restart', async ({
    server,
    openPhone,
}) => {
    await addPlaces(server, [{name: 'Night Owl Noodles', ...metersNorth(98)}]);
    const phone = await openPhone(await addPerson(server), {device: {locationAllowed: false}});
    await expect(panel(phone)).toContainText('1 place in Testville');
    await expect(rows(phone)).toHaveAccessibleName('Night Owl Noodles, Hours unknown');
    await expect(button(phone, 'Pin: Night Owl Noodles')).toBeInViewport();
    await phone.waitForFunction(() => JSON.stringify({...sessionStorage}).includes('Night Owl'));

    await phone.setDevice({online: false, locationAllowed: true});
    await phone.restart();
    await expect(panel(phone).getByText('Offline')).toBeVisible();
    await expect(rows(phone)).toHaveText([/Night Owl Noodles320 ft/]);

    await addPlaces(server, [{name: 'Just Opened', ...metersNorth(300)}]);
    await phone.setDevice({online: true});
    await expect(rows(phone)).toHaveText([/Night Owl Noodles/, /Just Opened/]);
    await expect(panel(phone).getByText('Offline')).toBeHidden();
});
