import {failover} from './failover';
import {replica} from './replica';
import {tls} from './tls';

export const trials = {failover, replica, tls};
