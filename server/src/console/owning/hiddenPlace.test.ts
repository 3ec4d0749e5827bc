import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {signInOwner, submit, upload} from '../../../test/console';
import {cameraPhoto} from '../../../test/photos';
import {startTestServer} from '../../../test/server';
import {SECTIONS} from './menu';

const UNSEEN = 'Saved, but diners won’t see it while this place is hidden.';

const server = await startTestServer({now: '2027-01-07T17:00:00Z'});
after(server.stop);
const {browser, at} = await signInOwner(server, {status: 'hidden'});

const confirmation = () => browser.page.querySelector('[role=status]').text;

test('a hidden place’s owner isn’t told that a post is published', async () => {
    await browser.open(at('posts/new'));
    await submit(browser, 'Publish', {title: 'Gyoza'});
    assert.equal(confirmation(), UNSEEN);
});

test('a hidden place’s owner isn’t told that a photo or a survey is on their page', async () => {
    await browser.open(at('photos'));
    await upload(browser, await cameraPhoto());
    assert.equal(confirmation(), UNSEEN);

    const questions = [0, 1, 2].flatMap(slot => [
        [`questions[${slot}].prompt`, 'Hot?'],
        [`questions[${slot}].choices`, 'Yes, No'],
    ]);
    await browser.open(at('survey/questions'));
    await submit(browser, 'Save survey', Object.fromEntries(questions));
    assert.equal(confirmation(), UNSEEN);
});

test('each of the owner’s pages says that the place is hidden', async () => {
    for (const page of [at(), ...SECTIONS.map(({path}) => at(path))]) {
        await browser.open(page);
        assert.match(browser.text, /This place is hidden/, page);
    }
});
