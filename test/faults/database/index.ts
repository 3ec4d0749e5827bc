import {connections} from './connections';
import {failover} from './failover';
import {pgbouncer} from './pgbouncer';
import {replica} from './replica';
import {tls} from './tls';

export const trials = {connections, failover, pgbouncer, replica, tls};
