import {formatTimeChoice, MINIMUM_AGE, offersTimes, takesSuggestions} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Field} from '../../platform/html/Field';
import type {PartProps} from './partProps';

function Options({label, options}: {label: string; options: string[]}): ReactElement {
    return (
        <>
            <dt>{label}</dt>
            {options.map((option, index) => (
                <dd key={index}>{option}</dd>
            ))}
        </>
    );
}

function Invitation({plan, organiserName, now}: PartProps): ReactElement {
    return (
        <div className="invitation">
            {`${organiserName} ${plan.state === 'open' ? 'invites you to vote' : 'asks whether you’re coming'}.`}
            <dl>
                {takesSuggestions(plan) && <Options label="Where" options={plan.places.map(({name}) => name)} />}
                {offersTimes(plan) && (
                    <Options label="When" options={plan.times.map(time => formatTimeChoice(time, now))} />
                )}
            </dl>
        </div>
    );
}

export function JoinForm(props: PartProps & {appLink: string}): ReactElement {
    const {path, plan, appLink, attempt} = props;
    const errors = attempt?.refusal.fields ?? {};
    return (
        <form id="join" method="post" action={path}>
            <Invitation {...props} />
            <Field
                label="Your first name"
                hint="Shown to the group. No account needed."
                error={errors.displayName}
                name="displayName"
                defaultValue={attempt?.typed.displayName}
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
                <button className="wide">{plan.state === 'open' ? 'Join and vote' : 'Join and answer'}</button>
            </p>
            <p className="muted">
                Have Sevenish? <a href={appLink}>Open this in the app</a> instead.
            </p>
        </form>
    );
}
