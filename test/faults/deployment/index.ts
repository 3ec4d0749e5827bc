import {nginx} from './nginx';
import {systemd} from './unit';

export const trials = {nginx, systemd};
