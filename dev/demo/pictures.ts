import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {memoize, once} from 'es-toolkit';
import sharp from 'sharp';

const TABLECLOTHS = {
    orange: ['#F7B267', '#E4572E'],
    teal: ['#5BC0BE', '#1B7F79'],
    violet: ['#8E7DBE', '#4B3F96'],
    yellow: ['#F9DC5C', '#E09F1F'],
    navy: ['#3D4F6E', '#1B263B'],
    rose: ['#F7A9A8', '#C9506B'],
    green: ['#A7D489', '#3F8F5B'],
} as const;

export type Tablecloth = keyof typeof TABLECLOTHS;
export const TABLECLOTH_COLORS = Object.keys(TABLECLOTHS) as Tablecloth[];

const loadArt = once(async () => {
    const file = createRequire(import.meta.url).resolve('@iconify-json/fluent-emoji/icons.json');
    return (JSON.parse(await readFile(file, 'utf8')) as {icons: Record<string, {body: string}>}).icons;
});

async function art(name: string, x: number, y: number, side: number): Promise<string> {
    const icon = (await loadArt())[name];
    if (!icon) {
        throw new Error(`Fluent Emoji has no picture named ${name}.`);
    }
    return `<svg x="${x}" y="${y}" width="${side}" height="${side}" viewBox="0 0 32 32">${icon.body}</svg>`;
}

const toJpeg = memoize((svg: string) => sharp(Buffer.from(svg)).jpeg({quality: 92}).toBuffer());

/** A JPEG of a dish on a plate, with a drink beside it. Both are names from Fluent Emoji, such as `taco`. */
export async function drawPicture(dish: string, cloth: Tablecloth, drink = 'wine-glass'): Promise<Buffer> {
    const [from, to] = TABLECLOTHS[cloth];
    return toJpeg(`<svg xmlns="http://www.w3.org/2000/svg" width="840" height="560">
        <linearGradient id="cloth" x2="1" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>
        <rect width="840" height="560" fill="url(#cloth)"/>
        <circle cx="426" cy="290" r="216" opacity=".12"/>
        <circle cx="420" cy="280" r="215" fill="#fff"/>
        <circle cx="420" cy="280" r="174" fill="#F4F1EC"/>
        ${await art(dish, 280, 140, 280)}
        ${await art(drink, 698, 56, 130)}
    </svg>`);
}
