import type {Refusal} from '@sevenish/contract';
import type {GuestView} from '../../features/plans';

/** A form that was refused. */
export interface Attempt {
    refusal: Refusal;
    typed: Partial<Record<string, string>>;
}

/** What each part of the guest's pages is given. */
export interface PartProps extends GuestView {
    path: string;
    now: Date;
    attempt?: Attempt;
}
