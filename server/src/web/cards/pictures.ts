import {readFile} from 'node:fs/promises';
import {cuisineLook, TILE_TINTS, type Cuisine} from '@sevenish/contract';
import {range} from 'es-toolkit';
import sharp from 'sharp';
import {iconPath} from '../iconPath';

/** The shape that chat apps expect. Some crop it square, so what matters is in the middle. */
export const PICTURE_SIZE = {width: 1200, height: 630};

const {width, height} = PICTURE_SIZE;
const LOGO = new URL('../../../../assets/brand/logo.svg', import.meta.url);
const BRAND = {ground: '#3D2C8D', ink: '#FFFFFF'};
const A_SPREAD: Cuisine[] = ['pizza', 'ramen', 'tacos', 'coffee', 'burger', 'seafood', 'bakery'];
const PATTERN = {columns: 9, rows: 5, step: 150, side: 64};

function drawIcon(name: string, x: number, y: number, side: number): string {
    return `<path d="${iconPath(name)}" transform="translate(${x - side / 2} ${y - side / 2}) scale(${side / 24})"/>`;
}

async function drawLogo(x: number, y: number, side: number): Promise<string> {
    const frame = `x="${x - side / 2}" y="${y - side / 2}" width="${side}" height="${side}"`;
    return (await readFile(LOGO, 'utf8')).replace('<svg', `<svg ${frame}`);
}

function onPattern({ground, ink}: typeof BRAND, icons: string[], subject: string): Promise<Buffer> {
    const {columns, rows, step, side} = PATTERN;
    const pattern = range(columns * rows).map(index => {
        const [column, row] = [index % columns, Math.floor(index / columns)];
        const [x, y] = [(column + (row % 2) / 2) * step, height / 2 + (row - (rows - 1) / 2) * step];
        return drawIcon(icons[index % icons.length]!, x, y, side);
    });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="${ink}">
        <rect width="100%" height="100%" fill="${ground}"/><g opacity="0.1">${pattern.join('')}</g>${subject}
    </svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function drawAppPicture(): Promise<Buffer> {
    const icons = A_SPREAD.map(cuisine => cuisineLook([cuisine]).icon);
    return onPattern(BRAND, icons, await drawLogo(width / 2, height / 2, 520));
}

export async function drawPlacePicture(cuisines: Cuisine[]): Promise<Buffer> {
    const {icon, tint} = cuisineLook(cuisines);
    const [x, y] = [width / 2, height / 2];
    const plate = `<circle cx="${x}" cy="${y}" r="215" fill="#FFFFFF"/>${drawIcon(icon, x, y, 240)}`;
    return onPattern(TILE_TINTS[tint].light, [icon], plate + (await drawLogo(x + 165, y + 160, 116)));
}
