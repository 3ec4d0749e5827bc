import {yupResolver} from '@hookform/resolvers/yup';
import {Refusal} from '@sevenish/contract';
import {useRef} from 'react';
import {get, useForm, type DefaultValues, type FieldPath, type Resolver} from 'react-hook-form';
import type {AnyObjectSchema, InferType} from 'yup';
import {messageOf} from '../../services/api/errors';

interface Setup<S extends AnyObjectSchema> {
    schema: S;
    defaultValues: DefaultValues<InferType<S>>;
    onSubmit(values: InferType<S>): Promise<unknown>;
}

/** The part of a form that its frame needs. */
export interface Submission {
    submit(): void;
    submitting: boolean;
    dirty: boolean;
    /** Some field shows an error. */
    invalid: boolean;
    /** What went wrong, when it belongs to no one field. */
    failure: string | undefined;
}

/** A form on one of the contract's schemas. Whatever fails, what was typed stays. */
export function useSchemaForm<S extends AnyObjectSchema>({schema, defaultValues, onSubmit}: Setup<S>) {
    type Values = InferType<S>;
    const form = useForm<Values>({defaultValues, resolver: yupResolver(schema) as Resolver<Values>});
    const {isDirty, isSubmitting, errors} = form.formState;
    const underWay = useRef(false);

    function showFailure(error: unknown) {
        const refused = Object.entries((error instanceof Refusal && error.fields) || {});
        const values = form.getValues();
        const onScreen = refused.filter(([path]) => path in values || get(values, path) !== undefined);
        for (const [path, message] of onScreen) {
            form.setError(path as FieldPath<Values>, {message}, {shouldFocus: true});
        }
        if (onScreen.length === 0) {
            form.setError('root', {message: messageOf(error)});
        }
    }

    const validateAndSend = form.handleSubmit(values => onSubmit(values).catch(showFailure));

    const submission: Submission = {
        submit() {
            if (!underWay.current) {
                underWay.current = true;
                void validateAndSend().finally(() => (underWay.current = false));
            }
        },
        submitting: isSubmitting,
        dirty: isDirty,
        invalid: Object.keys(errors).some(name => name !== 'root'),
        failure: errors.root?.message,
    };
    return {...form, ...submission};
}
