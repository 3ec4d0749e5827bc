import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../../test/server';
import {runPrepared} from './preparedReads';

const server = await startTestServer();
after(server.stop);

test('a parameter’s name may hold digits and underscores, and casts and quoted text hold none', async () => {
    const sql = `select :word::text as first, :word2::text as second, :word_count::int + :word_count::int as doubled,
        'at :word,  it''s 12:30' as quoted`;
    assert.deepEqual(await runPrepared(server.context, sql, {word: 'one', word2: 'two', word_count: 3}), [
        {first: 'one', second: 'two', doubled: 6, quoted: "at :word,  it's 12:30"},
    ]);
});
