/* eslint-disable no-control-regex -- These are the characters to find. */
// Colours, cursor moves and window titles.
const TERMINAL_CODES = /(\x1b\[|\x9b)[0-?]*[ -/]*[@-~]|\x1b\][^\x07\x1b]*(\x07|\x1b\\)/g;
// Control characters except white space, and the bidi controls, whose effect can last past the end of the text.
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;
// U+2800 is the empty braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Removes what could reverse or garble the surrounding text. Joiners and marks for Arabic, Hebrew and emoji stay. */
export function plainText(text: string): string {
    const plain = text.replace(TERMINAL_CODES, '').replace(CONTROLS, '');
    return isBlank(plain) ? '' : plain;
}

/** True of text that draws nothing, such as a zero-width space. */
export function isBlank(text: string): boolean {
    return !VISIBLE.test(text);
}
