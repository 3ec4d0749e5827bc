/** The log omits error messages, so the operator needs a code to see the cause. */
export function serviceError(code: string, message = code): Error {
    return Object.assign(new Error(message), {code});
}
