import {isEqual} from 'es-toolkit';
import {useEffect, useRef} from 'react';
import type {FieldPath, FieldPathValue, FieldValues, UseFormReturn} from 'react-hook-form';

/** A field that is `blank` follows the suggested value until the person edits it. */
export function useFollowingValue<Values extends FieldValues, Name extends FieldPath<Values>>(
    {getValues, resetField}: Pick<UseFormReturn<Values>, 'getValues' | 'resetField'>,
    name: Name,
    {blank, suggested}: {blank: FieldPathValue<Values, Name>; suggested: FieldPathValue<Values, Name> | undefined},
): void {
    const last = useRef(blank);
    useEffect(() => {
        if (suggested === undefined || isEqual(suggested, last.current)) {
            return;
        }
        if (isEqual(getValues(name), last.current)) {
            resetField(name, {defaultValue: suggested});
        }
        last.current = suggested;
    }, [suggested, name, getValues, resetField]);
}
