import type {Mail, MailRefusal} from '../../adapters/mailer';
import type {Context} from '../context';

/** Sends a mail and logs any refusal. A refusal is logged as an error unless the recipient's address is at fault. */
export async function mailNow({mailer, log}: Context, mail: Mail): Promise<MailRefusal | undefined> {
    const refusal = await mailer.send(mail);
    if (refusal) {
        log[refusal.blamesAddress ? 'warn' : 'error']({status: refusal.status}, 'The mail server refused a mail');
    }
    return refusal;
}
