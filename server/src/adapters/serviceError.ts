/** The log leaves out an error's message, so the code is what tells the operator the cause. */
export function serviceError(code: string, message = code): Error {
    return Object.assign(new Error(message), {code});
}
