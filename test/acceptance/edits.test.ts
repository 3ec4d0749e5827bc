import {addPerson} from '../../server/test/people';
import {addPlace, everyDay} from '../../server/test/places';
import {expect, test} from '../support/browser';
import {follow, press, startModerating} from '../support/console';
import {withClockHeld} from '../support/heldClock';

test('a diner’s corrected hours are approved in one press, and reach another phone', async ({
    server,
    openPhone,
    page,
}) => {
    await addPlace(server, {source: 'osm', hours: everyDay('11:00', '21:00')});
    const anas = await openPhone(await addPerson(server));
    await press(anas.screen, /^Night Owl Noodles, /);
    await press(anas.screen, 'Suggest an edit');
    await press(anas, 'Hours');
    await press(anas.screen, 'Closes, 9:00 PM');
    await anas.pickDate('23:30');
    await press(anas.screen, 'Submit for review');
    await expect(anas.screen.getByText('Pending review')).toBeVisible();
    await press(anas.screen, 'Done');

    await startModerating(page, server);
    await follow(page, /Suggested edits 1 waiting/);
    await expect(page.getByRole('cell')).toHaveText(['Every day: 11 AM – 9 PM', 'Every day: 11 AM – 11:30 PM']);
    await withClockHeld(anas, async () => {
        await press(page, 'Approve');
        await expect(anas.getByText('Your edit was approved. Thank you!')).toBeVisible();
    });
    await anas.jumpTo({route: 'You/Edits'});
    await expect(anas.screen.getByRole('button', {name: /^Night Owl Noodles, Approved/})).toBeVisible();

    const bens = await openPhone(await addPerson(server, 'Ben Adler'));
    await press(bens.screen, /^Night Owl Noodles, /);
    await expect(bens.screen.getByRole('listitem', {name: /^Today/})).toContainText('11 AM – 11:30 PM');
});
