import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {databaseUrl} from '../../../../dev/server/localDatabase';
import {clientConfig, connect} from './connect';

test('options in the address are added to a server’s time limits, and lift none', async t => {
    const plain = databaseUrl('postgres');
    const url = `${plain}${plain.includes('?') ? '&' : '?'}options=${encodeURIComponent('-c work_mem=7MB -c statement_timeout=0')}`;
    const db = connect(url, {serving: true});
    const pool = new pg.Pool(clientConfig(url, {serving: true}));
    t.after(() => Promise.all([db.destroy(), pool.end()]));

    const sql = `select current_setting('work_mem') as memory, current_setting('statement_timeout') as statement,
        current_setting('idle_in_transaction_session_timeout') as idle`;
    for (const {rows} of [await db.raw(sql), await pool.query(sql)]) {
        assert.deepEqual(rows, [{memory: '7MB', statement: '15s', idle: '15s'}]);
    }
});
