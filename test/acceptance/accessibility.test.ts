import {seedDemo} from '../../dev/demo';
import {DEFAULT_POSITION} from '../../dev/demo/geography';
import {TEST_LOGINS} from '../../dev/demo/logins';
import {placeNamed} from '../../dev/demo/lookups';
import {KNOWN_PLACES} from '../../dev/demo/sketches';
import {listTourStops} from '../../dev/drive/tour';
import {walkSignIn} from '../../dev/signIn/walkSignIn';
import {updatePlace} from '../../server/src/features/places/editing/editQueries';
import {expect, test} from '../support/browser';
import {findFlaws} from '../support/screenFlaws';

const LONG_PLACE_NAME = 'The Original Night Owl Hand-Pulled Noodle and Dumpling House';
const LONG_PERSON_NAME = 'Mara Oluwadamilola Okafor-Featherstonage';

test.use({pretendProviders: true});

test('every screen is accessible, and fits a small phone with large text and long names', async ({
    server,
    openPhone,
}) => {
    test.slow();
    await seedDemo(server.context);
    await server.finishJobs();
    const stops = await listTourStops(server.context);
    const {id} = await placeNamed(server.db, KNOWN_PLACES.nightOwl.name);
    await server.db.transaction(trx => updatePlace(server.context, trx, id, {name: LONG_PLACE_NAME}));
    await server.db('users').where({email: TEST_LOGINS.mara.email}).update({displayName: LONG_PERSON_NAME});

    const phone = await openPhone(null, {
        viewport: {width: 320, height: 568},
        device: {position: DEFAULT_POSITION, fontScale: 1.5},
    });
    const flaws = [];
    async function inspect(name) {
        await phone.waitForContent();
        flaws.push(...(await findFlaws(phone)).map(flaw => `${name}: ${flaw}`));
    }

    await phone.getByRole('button', {name: 'Continue with Apple'}).waitFor();
    await inspect('Auth/Welcome');
    await phone.evaluate(token => window.phone.signInWith(token), await walkSignIn(server, 'new@example.com'));
    await phone.getByRole('button', {name: 'Create account'}).waitFor();
    await inspect('Auth/Onboarding');

    await phone.signInWith(await walkSignIn(server, TEST_LOGINS.alex.email));
    await phone.getByRole('button', {name: 'Refine'}).click();
    await phone.getByRole('dialog').waitFor();
    await inspect('Refine');
    await phone.getByRole('button', {name: 'Close', exact: true}).click();
    await expect(phone.getByText('Show places')).toBeHidden();
    for (const [turn, stop] of stops.entries()) {
        await phone.emulateMedia({colorScheme: turn % 2 ? 'dark' : 'light'});
        await phone.jumpTo(stop);
        await inspect(stop.route);
        await phone.jumpBack();
    }

    expect(flaws).toEqual([]);
});
