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

function rasterize(attributes: string, body: string): Promise<Buffer> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${body}</svg>`;
    return sharp(Buffer.from(svg)).png({compressionLevel: 0}).toBuffer();
}

/** The art is full of blurs, which are slow to draw, so each piece is drawn once. */
function artOfSize(side: number): (name: string) => Promise<Buffer> {
    return memoize(async (name: string) => {
        const icon = (await loadArt())[name];
        if (!icon) {
            throw new Error(`Fluent Emoji has no picture named ${name}.`);
        }
        return rasterize(`width="${side}" height="${side}" viewBox="0 0 32 32"`, icon.body);
    });
}

const drawDish = artOfSize(280);
const drawDrink = artOfSize(130);

const drawTable = memoize((cloth: Tablecloth) =>
    rasterize(
        'width="840" height="560"',
        `<linearGradient id="cloth" x2="1" y2="1">
            ${TABLECLOTHS[cloth].map((color, offset) => `<stop offset="${offset}" stop-color="${color}"/>`).join('')}
        </linearGradient>
        <rect width="840" height="560" fill="url(#cloth)"/>
        <circle cx="426" cy="290" r="216" fill-opacity=".12"/>
        <circle cx="420" cy="280" r="215" fill="#fff"/>
        <circle cx="420" cy="280" r="174" fill="#F4F1EC"/>`,
    ),
);

/** A JPEG of a dish on a plate, with a drink beside it. Both are names from Fluent Emoji, such as `taco`. */
export async function drawPicture(dish: string, cloth: Tablecloth, drink = 'wine-glass'): Promise<Buffer> {
    const [table, plated, poured] = await Promise.all([drawTable(cloth), drawDish(dish), drawDrink(drink)]);
    return sharp(table)
        .composite([{input: plated}, {input: poured, left: 698, top: 56}])
        .jpeg({quality: 92})
        .toBuffer();
}
