import assert from 'node:assert/strict';
import {test} from 'node:test';
import {migrationChecksums} from '../../../test/upgrade/migrationChecksums';
import {readRecording} from '../../../test/upgrade/recording';

test('the migrations of 1.0.0 are unedited, and every new one comes after them', () => {
    const released = Object.entries(readRecording('1.0.0', 'migrations.json'));

    assert.deepEqual(Object.entries(migrationChecksums()).slice(0, released.length), released);
});
