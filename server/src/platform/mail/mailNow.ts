import type {Mail, MailRefusal} from '../../adapters/mailer';
import type {Context} from '../context';

/** The mailer's `send`, with a refusal logged: as an error, unless it is the address that is wrong. */
export async function mailNow({mailer, log}: Context, mail: Mail): Promise<MailRefusal | undefined> {
    const refusal = await mailer.send(mail);
    if (refusal) {
        log[refusal.blamesAddress ? 'warn' : 'error']({status: refusal.status}, 'The mail server refused a mail');
    }
    return refusal;
}
