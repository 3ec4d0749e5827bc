import type {MailTopic, Notice} from '@sevenish/contract';

/** A notice, with what decides who gets it and when. */
export interface OutgoingNotice extends Notice {
    /** Whoever caused it, and anyone whose words it carries. Empty when it is Sevenish's own, or a moderator's. */
    from: string[];
    /** The title for whoever reads it on another day, where that differs. */
    lastingTitle?: string;
    /** Whoever it names, who may be a guest. It is erased when they are. */
    aboutId?: string;
    /** What it is about, where the link doesn't say. A newer notice on a subject replaces any that is still waiting. */
    subject?: string;
    /** Another of the same kind and subject is a repeat. The first of each kind never waits. */
    kind?: string;
    /** The notice is urgent, so a repeat is delayed only briefly. */
    pressing?: boolean;
    /** The mail setting under which the notice is mailed to anyone whom no banner or push reaches. */
    mail?: MailTopic;
}
