import {setLocale} from 'yup';

const NEEDED = '${path} can’t be empty.';

// For rules with no message of their own, since yup's are not fit to show. A schema takes these as it is built.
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
