import type {Claim} from '../dailyCap';

export interface LetterRow {
    title: string;
    detail?: string;
    url?: string;
}

/** What a mail says, as text. Its plain and HTML parts are both made from this. */
export interface Letter extends Claim {
    subject: string;
    heading: string;
    lead: string;
    /** Where and when to go. */
    highlight?: {title: string; lines: string[]};
    sections: {title: string; rows: LetterRow[]}[];
    action: {label: string; url: string};
    smallPrint?: string;
    calendar?: string;
}

export const WHY_MAILED = 'We e-mail you when the Sevenish app is closed. Choose which e-mails you get in Settings.';
