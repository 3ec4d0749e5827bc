import type {SentMail} from './tables';

/** `fromOnePerson` keeps anybody from using up the mail that others' invitations need. */
export const MAIL_CAP = {aDay: 20, fromOnePerson: 10, outcomesAnHourBeyond: 2};
const HOUR_MS = 3_600_000;

export interface Claim extends Pick<SentMail, 'senderId' | 'link'> {
    /** The mail says where, when or whether to go, and its reader may be going. */
    isReliedOn?: boolean;
    cancels?: boolean;
}

/**
 * The earliest time at which a mail may be sent, given the last day's mails, or undefined for never. Nobody should go
 * to the wrong place because of the cap. So over the cap, a mail that its reader relies on is only delayed, and the
 * cancellation of a plan that they know of is sent at once.
 */
export function earliestSending(claim: Claim, sent: SentMail[], now: Date): Date | undefined {
    const fromSender = sent.filter(({senderId}) => senderId && senderId === claim.senderId);
    const onSubject = sent.filter(({link}) => link === claim.link).map(({sentAt}) => Date.parse(sentAt));
    const isUnderCap = sent.length < MAIL_CAP.aDay && fromSender.length < MAIL_CAP.fromOnePerson;
    if (isUnderCap || (claim.cancels && (claim.isReliedOn || onSubject.length > 0))) {
        return now;
    }
    if (!claim.isReliedOn) {
        return undefined;
    }
    const oldestInTheWay = onSubject.sort((one, other) => one - other).at(-MAIL_CAP.outcomesAnHourBeyond) ?? 0;
    return new Date(Math.max(now.getTime(), oldestInTheWay + HOUR_MS));
}
