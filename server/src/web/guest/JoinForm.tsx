import {MINIMUM_AGE, planLink, type Plan, type Refusal} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Field} from '../../platform/html/Field';

/** A form that was refused. */
export interface Attempt {
    refusal: Refusal;
    typed: Record<string, unknown>;
}

interface Props {
    path: string;
    plan: Pick<Plan, 'id' | 'places'>;
    organiserName: string;
    attempt?: Attempt;
}

const alternatives = new Intl.ListFormat('en', {type: 'disjunction'});

export function JoinForm({path, plan: {id, places}, organiserName, attempt}: Props): ReactElement {
    const errors = attempt?.refusal.fields ?? {};
    return (
        <form id="join" method="post" action={path}>
            <p className="invitation">
                {`${organiserName} asks where you’d like to eat: `}
                <strong>{alternatives.format(places.map(({name}) => name))}</strong>
            </p>
            <Field
                label="Your first name"
                hint="The people in this plan will see it. You need no account."
                error={errors.displayName}
                name="displayName"
                defaultValue={String(attempt?.typed.displayName ?? '')}
                autoComplete="given-name"
                required
            />
            <label className="check">
                <input
                    type="checkbox"
                    name="oldEnough"
                    value="true"
                    defaultChecked={attempt?.typed.oldEnough === 'true'}
                    required
                />
                {`I’m ${MINIMUM_AGE} or older`}
            </label>
            {errors.oldEnough && (
                <p role="alert" className="error">
                    {errors.oldEnough}
                </p>
            )}
            <p>
                <button className="wide">Join and vote</button>
            </p>
            <p className="muted">
                Invited in the app? <a href={planLink(id)}>Vote there</a> instead.
            </p>
        </form>
    );
}
