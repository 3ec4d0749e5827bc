import {mdiPoll} from '@mdi/js';
import {countOf, parse, Refusal, SURVEY_LIMITS, surveyFormSchema, type SurveyQuestion} from '@sevenish/contract';
import {compact, mapKeys, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {getSurveyTotals, saveSurvey, type SurveyTotals} from '../../features/surveys';
import {ownerPath} from '../../platform/http/addresses';
import {sameVersion, textOf, type Values} from '../parsers/values';
import {TextArea, TextField} from '../parts/fields';
import {Action, Form} from '../parts/Form';
import {Empty} from '../parts/lists';
import {Screen} from '../parts/Screen';
import type {Outcome, OwnerRequestContext} from '../requestContext';
import {unlessHidden} from './confirmations';
import {backToPlace} from './menu';

const {questions: QUESTIONS, choices: CHOICES} = SURVEY_LIMITS;
const SLOTS = range(QUESTIONS.max);

function fill(questions: SurveyQuestion[] = []): Values {
    return Object.fromEntries(
        questions.flatMap(({prompt, choices}, slot) => [
            [`questions[${slot}].prompt`, prompt],
            [`questions[${slot}].choices`, choices.join('\n')],
        ]),
    );
}

function questionsOf({questions}: SurveyTotals): SurveyQuestion[] {
    return questions.map(({prompt, choices}) => ({prompt, choices: choices.map(({label}) => label)}));
}

function Results({survey: {questions, responseCount}}: {survey: SurveyTotals}): ReactElement {
    return (
        <ul className="cards">
            {questions.map(({prompt, choices}, index) => (
                <li key={index}>
                    <h2>{prompt}</h2>
                    {choices.map(({label, count}) => (
                        <label key={label} className="total">
                            <span>{label}</span> <strong>{count.toLocaleString('en-US')}</strong>
                            <progress value={count} max={responseCount || 1} />
                        </label>
                    ))}
                </li>
            ))}
        </ul>
    );
}

export async function totals({context, owner, place}: OwnerRequestContext): Promise<ReactElement> {
    const survey = await getSurveyTotals(context, owner, place.id);
    return (
        <Screen
            title="Survey"
            lead={
                survey && `Answered by ${countOf(survey.responseCount, 'guest')}. You see totals, never who answered.`
            }
            back={backToPlace(place)}
            action={{href: ownerPath(place, 'survey/questions'), label: survey ? 'Edit questions' : 'Write questions'}}>
            {survey ? (
                <>
                    <Results survey={survey} />
                    <Action
                        to={ownerPath(place, 'survey/end')}
                        stored={fill(questionsOf(survey))}
                        label="End survey"
                        look="danger"
                        question="End this survey? You won’t see its totals again."
                    />
                </>
            ) : (
                <Empty icon={mdiPoll} title="No survey yet">
                    Ask {QUESTIONS.min} to {QUESTIONS.max} questions, and guests can answer them on your page.
                </Empty>
            )}
        </Screen>
    );
}

export async function editor({context, owner, place}: OwnerRequestContext): Promise<ReactElement> {
    const survey = await getSurveyTotals(context, owner, place.id);
    return (
        <Screen
            title="Survey questions"
            lead={`Ask ${QUESTIONS.min} to ${QUESTIONS.max} questions. Give each ${CHOICES.min} to ${CHOICES.max} answers, one on each line.`}
            back={{href: ownerPath(place, 'survey'), label: 'Survey'}}>
            {Boolean(survey?.responseCount) && <p className="notice">Any change starts the totals again from zero.</p>}
            <Form stored={fill(survey && questionsOf(survey))} submit="Save survey">
                {SLOTS.map(slot => (
                    <div key={slot} className="panel">
                        <TextField
                            name={`questions[${slot}].prompt`}
                            label={`Question ${slot + 1}${slot < QUESTIONS.min ? '' : ' (optional)'}`}
                        />
                        <TextArea
                            name={`questions[${slot}].choices`}
                            label={`Answers to question ${slot + 1}`}
                            rows={CHOICES.max}
                        />
                    </div>
                ))}
            </Form>
        </Screen>
    );
}

function readSlot(form: Values, slot: number) {
    const answers = textOf(form, `questions[${slot}].choices`).trim();
    const choices = compact(answers.split(answers.includes('\n') ? '\n' : /[,;]| \/ /).map(answer => answer.trim()));
    return {slot, prompt: textOf(form, `questions[${slot}].prompt`).trim(), choices};
}

export async function save({context, owner, place, form}: OwnerRequestContext): Promise<Outcome> {
    const questions = SLOTS.map(slot => readSlot(form, slot)).filter(({prompt, choices}) => prompt || choices.length);
    try {
        await saveSurvey(
            context,
            owner,
            place.id,
            parse(surveyFormSchema, {questions}).questions,
            sameVersion(form, fill),
        );
    } catch (error) {
        // Empty slots were left out, so a question's number in the error isn't its slot on the page.
        const onPage = (path: string) => path.replace(/\d+/, index => String(questions[Number(index)]?.slot));
        throw error instanceof Refusal && error.fields
            ? new Refusal(
                  error.code,
                  error.message,
                  mapKeys(error.fields, (_message, path) => onPage(path)),
              )
            : error;
    }
    return {next: ownerPath(place, 'survey'), confirmation: unlessHidden(place, 'The survey is on your page.')};
}

export async function end({context, owner, place, form}: OwnerRequestContext): Promise<Outcome> {
    await saveSurvey(context, owner, place.id, null, sameVersion(form, fill));
    return {next: ownerPath(place, 'survey'), confirmation: 'The survey has ended.'};
}
