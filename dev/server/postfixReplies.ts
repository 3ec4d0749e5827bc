interface Envelope {
    greeting: string;
    from: string;
    to: string;
}

const REPLIES = {
    unknownUser: ({to}) => [550, `5.1.1 <${to}>: Recipient address rejected: User unknown in virtual mailbox table`],
    unknownDomain: ({to}) => [450, `4.1.2 <${to}>: Recipient address rejected: Domain not found`],
    unknownSender: ({from}) => [550, `5.1.0 <${from}>: Sender address rejected: User unknown in virtual mailbox table`],
    senderNotOwned: ({from}) => [553, `5.7.1 <${from}>: Sender address rejected: not logged in`],
    relayDenied: ({to}) => [554, `5.7.1 <${to}>: Relay access denied`],
    lookupFailed: ({to}) => [451, `4.3.0 <${to}>: Temporary lookup failure`],
    bareGreeting: ({greeting}) => [504, `5.5.2 <${greeting}>: Helo command rejected: need fully-qualified hostname`],
    loopbackGreeting: ({greeting}) => [554, `5.7.1 <${greeting}>: Helo command rejected: Access denied`],
} satisfies Record<string, (envelope: Envelope) => [number, string]>;

type Reason = keyof typeof REPLIES;

export interface RelayRules {
    /** As `reject_non_fqdn_helo_hostname` does, with a `check_helo_access` table that lists loopback. */
    checksGreeting: boolean;
    /** Why mail is refused, by its recipient. */
    refusals: Map<string, Reason>;
}

function faultOf(greeting: string): Reason | undefined {
    if (greeting.includes('127.0.0.1')) {
        return 'loopbackGreeting';
    }
    return greeting.includes('.') ? undefined : 'bareGreeting';
}

/** Postfix keeps every objection until RCPT TO (`smtpd_delay_reject`), so a refusal there need not be the recipient's. */
export function postfixRefusal({checksGreeting, refusals}: RelayRules, envelope: Envelope): Error | undefined {
    const reason = (checksGreeting && faultOf(envelope.greeting)) || refusals.get(envelope.to);
    if (!reason) {
        return undefined;
    }
    const [responseCode, text] = REPLIES[reason](envelope);
    return Object.assign(new Error(text), {responseCode});
}
