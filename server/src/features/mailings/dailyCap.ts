import type {SentMail} from './tables';

/** `fromOnePerson` keeps anybody from using up the mail that others' invitations need. */
export const MAIL_CAP = {aDay: 20, fromOnePerson: 10, outcomesAnHourBeyond: 2};
const HOUR_MS = 3_600_000;

export interface Claim extends Pick<SentMail, 'senderId' | 'link'> {
    /** It says where or when to go, or not to, and the reader has said that they may. */
    isReliedOn?: boolean;
    cancels?: boolean;
}

/**
 * When a mail may go, given the last day's, or undefined for never. The cap must not leave someone at the wrong door,
 * so past it an outcome that they rely on only waits, and a cancellation of anything that they know of goes at once.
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
