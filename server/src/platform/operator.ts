import type {ServiceDetails} from '@sevenish/contract';
import addressparser from 'nodemailer/lib/addressparser';
import {perServer} from './context';

export type Operator = ServiceDetails['operator'];

/** Who runs this server: the sender of its mail, unless the settings name someone else. */
export const operatorOf = perServer(({settings}): Operator => {
    const [sender] = addressparser(settings.MAIL_FROM, {flatten: true});
    return {
        name: settings.OPERATOR_NAME ?? (sender?.name || new URL(settings.PUBLIC_URL).hostname),
        email: settings.OPERATOR_EMAIL ?? sender?.address ?? settings.MAIL_FROM,
    };
});
