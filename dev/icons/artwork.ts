import {readFileSync} from 'node:fs';

export const LOGO = readFileSync(new URL('../../assets/brand/logo.svg', import.meta.url), 'utf8');

/** The logo is a 120-unit square: one rect for the ground, then the plate with its hands. */
const plate = LOGO.replace(/<\/?svg[^>]*>|<rect[^>]*>/g, '');

const svg = (viewBox: string, content: string) =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;

// Android shows the middle two thirds of an adaptive icon's layers.
const adaptiveLayer = (content: string) => svg('-30 -30 180 180', content);

export const ADAPTIVE_FOREGROUND = adaptiveLayer(plate);

/** Android tints this by its alpha alone, so whatever lies on the plate is cut out of it. */
export const ADAPTIVE_MONOCHROME = adaptiveLayer(
    `<mask id="plate">${plate.replace(/#(?!FFFFFF)[0-9A-F]{6}/g, '#000000')}</mask>` +
        '<rect width="120" height="120" mask="url(#plate)"/>',
);

export const barIcon = (path: string) => svg('0 0 24 24', `<path d="${path}"/>`);
