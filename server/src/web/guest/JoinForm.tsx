import {formatTimeChoice, MINIMUM_AGE, offersTimes, takesSuggestions} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {Field} from '../../platform/html/Field';
import type {PartProps} from './partProps';

const NO_BREAK_SPACE = '\u00a0';

const alternatives = new Intl.ListFormat('en', {type: 'disjunction'});

function Invitation({plan, organiserName, now}: PartProps): ReactElement {
    const times = offersTimes(plan) && (
        <strong>
            {alternatives.format(plan.times.map(time => formatTimeChoice(time, now).replaceAll(' ', NO_BREAK_SPACE)))}
        </strong>
    );
    if (!takesSuggestions(plan)) {
        return (
            <div className="invitation">
                {`${organiserName} asks ${times ? 'when you can make it: ' : 'whether you’re coming.'}`}
                {times}
            </div>
        );
    }
    return (
        <div className="invitation">
            <p>
                {`${organiserName} asks where you’d like to eat: `}
                <strong>{alternatives.format(plan.places.map(({name}) => name))}</strong>
            </p>
            {times && <p>And when: {times}</p>}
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
                hint="The people in this plan will see it. You need no account."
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
