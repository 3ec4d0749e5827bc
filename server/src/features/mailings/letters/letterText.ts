import {compact} from 'es-toolkit';
import {WHY_MAILED, type Letter} from './Letter';

export function letterText(
    {heading, lead, highlight, sections, action, smallPrint}: Letter,
    unsubscribeUrl: string,
): string {
    const paragraphs = [
        [heading],
        [lead],
        highlight && [highlight.title, ...highlight.lines],
        [`${action.label}:`, action.url],
        ...sections.map(({title, rows}) => [
            title,
            ...rows.map(row => `- ${compact([row.title, row.detail]).join(': ')}`),
        ]),
        smallPrint && [smallPrint],
        ['-- ', WHY_MAILED, `Unsubscribe: ${unsubscribeUrl}`],
    ];
    return compact(paragraphs)
        .map(lines => `${lines.join('\n')}\n`)
        .join('\n');
}
