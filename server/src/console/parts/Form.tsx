import {choice, id, parse, type FieldErrors} from '@sevenish/contract';
import {createContext, use, type ReactElement, type ReactNode} from 'react';
import {listOf, textOf, versionOf, type Values} from '../parsers/values';
import {useFrame} from './frame';

const FormContext = createContext<{values: Values; errors?: FieldErrors}>({values: {}});

/** What a field shows. An error about one of its items, such as `socials[1]`, counts as its own. */
export function useField(name: string): {value: string; chosen: string[]; error?: string} {
    const {values, errors = {}} = use(FormContext);
    const error = Object.entries(errors).find(([path]) => path.replace(/\[\d+]$/, '') === name)?.[1];
    return {value: textOf(values, name), chosen: listOf(values, name), error};
}

interface FormProps {
    /** By default, the page's own address. */
    to?: string;
    /** The values that the form replaces. Their version is posted too, for the route to check with `sameVersion`. */
    stored?: Values;
    /** What a form that creates something starts from. */
    defaults?: Values;
    submit?: string;
    upload?: boolean;
    className?: string;
    children: ReactNode;
}

/** If this is the form that was just refused, its fields show what was typed, each with its error. */
export function Form({to, stored, defaults = {}, submit, upload, className, children}: FormProps): ReactElement {
    const {requestContext, refusal, csrf} = useFrame();
    const wasRefused = refusal && (to === undefined || to === requestContext.postedTo);
    const typed = wasRefused ? requestContext.form : undefined;
    return (
        <form
            method="post"
            action={to}
            className={className}
            data-unsaved={wasRefused && submit && !upload ? '' : undefined}
            encType={upload ? 'multipart/form-data' : undefined}>
            <input type="hidden" name="csrf" value={csrf} />
            {stored && (
                <input type="hidden" name="version" value={typed ? textOf(typed, 'version') : versionOf(stored)} />
            )}
            <FormContext value={{values: typed ?? stored ?? defaults, errors: wasRefused ? refusal.fields : undefined}}>
                {children}
            </FormContext>
            {submit && <button className="submit">{submit}</button>}
        </form>
    );
}

export function SearchForm({children}: {children: ReactNode}): ReactElement {
    return (
        <form role="search" className="search">
            <FormContext value={{values: useFrame().requestContext.query}}>{children}</FormContext>
            <button>Search</button>
        </form>
    );
}

export interface Choice {
    label: string;
    look?: 'quiet' | 'danger' | 'plain';
    /** A confirmation question, for actions that can't be undone. */
    question?: string;
}

/** A button that posts to an address. */
export function Action({to, stored, label, look, question}: Choice & {to: string; stored?: Values}): ReactElement {
    return (
        <Form to={to} stored={stored} className="action">
            <button className={look} data-question={question}>
                {label}
            </button>
        </Form>
    );
}

interface DecisionsProps {
    itemId: string;
    choices: Record<string, Choice>;
    children?: ReactNode;
}

/** A row of buttons, each of which posts the item's id with its own key. `readDecision` reads them. */
export function Decisions({itemId, choices, children}: DecisionsProps): ReactElement {
    return (
        <Form className="decisions">
            <input type="hidden" name="item" value={itemId} />
            {Object.entries(choices).map(([decision, {label, look, question}]) => (
                <button key={decision} name="decision" value={decision} className={look} data-question={question}>
                    {label}
                </button>
            ))}
            {children}
        </Form>
    );
}

export function readDecision<const T extends string>(form: Values, decisions: T[]): {itemId: string; decision: T} {
    return {
        itemId: parse(id().label('The item').required(), form.item),
        decision: parse(choice(decisions).label('The decision').required(), form.decision) as T,
    };
}
