import {plainText} from '@sevenish/contract';
import {readableCase} from './capitals';

export function tidy(text = ''): string {
    return readableCase(
        plainText(text.replace(/\0/g, ' '))
            .replace(/[\s\p{Cs}]+/gu, ' ')
            .replace(/(?<=\p{L})[`´]/gu, "'")
            .trim()
            .normalize(),
    );
}
