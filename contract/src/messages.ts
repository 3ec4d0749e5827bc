import {setLocale} from 'yup';

const NEEDED = '${path} can’t be empty.';

// Default messages, because yup's own aren't fit to show. Schemas read them when they are built.
setLocale({
    mixed: {
        default: '${path} is not valid.',
        defined: NEEDED,
        required: NEEDED,
        notNull: NEEDED,
        oneOf: '${path} must be one of: ${values}.',
    },
    string: {max: '${path} can be at most ${max} characters.', matches: '${path} is not valid.'},
    number: {min: '${path} must be ${min} or more.', max: '${path} can be at most ${max}.'},
    array: {max: '${path} can have at most ${max} values.'},
});
