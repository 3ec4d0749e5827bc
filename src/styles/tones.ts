import type {Palette} from './tokens';

/** Pairs of text and background colours that keep their contrast in both themes. */
export const TONES = {
    brand: {ink: 'brand', ground: 'tint'},
    open: {ink: 'open', ground: 'openGround'},
    notice: {ink: 'notice', ground: 'noticeGround'},
    danger: {ink: 'danger', ground: 'dangerGround'},
    neutral: {ink: 'muted', ground: 'raised'},
} as const satisfies Record<string, {ink: keyof Palette; ground: keyof Palette}>;

export type Tone = keyof typeof TONES;
