import {formatDistance, metersBetween, PIN_LABEL, Refusal, type Point} from '@sevenish/contract';
import type {ReactElement, ReactNode} from 'react';
import type {EditDecision, EditToReview} from '../../features/edits';
import {textOf, versionOf, type Values} from '../parsers/values';
import {Decisions, readDecision} from '../parts/Form';

const DECLINE = {rejected: {label: 'Decline', look: 'danger'}} as const;
const CHOICES = {approved: {label: 'Approve'}, ...DECLINE};

const versionShown = ({differences}: EditToReview) =>
    versionOf(Object.fromEntries(differences.map(({label, before}) => [label, before])));

interface Props {
    edit: EditToReview;
    canApprove?: boolean;
    /** Heads the card. */
    children: ReactNode;
}

/** The place as it is now beside what the diner suggests, and the buttons that `readEditDecision` reads. */
export function EditCard({edit, canApprove = true, children}: Props): ReactElement {
    const {place, changes, differences} = edit;
    return (
        <li>
            {children}
            {differences.length === 0 ? (
                <p className="aside">The place says this already, so approving changes nothing.</p>
            ) : (
                <table className="differences">
                    <thead>
                        <tr>
                            <th scope="col">Detail</th>
                            <th scope="col">Now</th>
                            <th scope="col">Suggested</th>
                        </tr>
                    </thead>
                    <tbody>
                        {differences.map(({label, before, after, changedSince}) => (
                            <tr key={label}>
                                <th scope="row">{label}</th>
                                <td data-heading="Now">
                                    <p>{before}</p>
                                    {changedSince && <span className="chip special">Changed since</span>}
                                </td>
                                <td data-heading="Suggested">
                                    <p>{after}</p>
                                    {label === PIN_LABEL && (
                                        <small>{formatDistance(metersBetween(place, changes as Point))} away</small>
                                    )}
                                </td>
                            </tr>
                        ))}
                    </tbody>
                </table>
            )}
            <Decisions itemId={edit.id} choices={canApprove ? CHOICES : DECLINE}>
                <input type="hidden" name="shown" value={versionShown(edit)} />
            </Decisions>
        </li>
    );
}

export function readEditDecision(form: Values): EditDecision {
    const {itemId, decision} = readDecision(form, ['approved', 'rejected']);
    function check(edit: EditToReview) {
        if (textOf(form, 'shown') !== versionShown(edit)) {
            throw new Refusal('CONFLICT', 'The place has changed since you read this edit. Please look at it again.');
        }
    }
    return {editId: itemId, state: decision, check};
}
