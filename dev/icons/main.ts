// Draws every picture that the native projects hold, and writes the colours that they share with the theme.
import * as mdi from '@mdi/js';
import {mkdir, writeFile} from 'node:fs/promises';
import sharp, {type Sharp} from 'sharp';
import type {BarIcon} from '../../src/definitions/Navigator';
import {PALETTES} from '../../src/styles/tokens';
import {ADAPTIVE_FOREGROUND, ADAPTIVE_MONOCHROME, barIcon, LOGO} from './artwork';

const BAR_ICON_PATHS: Record<BarIcon, string> = {
    'account-circle-outline': mdi.mdiAccountCircleOutline,
    'account-multiple-outline': mdi.mdiAccountMultipleOutline,
    'account-plus-outline': mdi.mdiAccountPlusOutline,
    'bell-badge': mdi.mdiBellBadge,
    'bell-outline': mdi.mdiBellOutline,
    'calendar-month-outline': mdi.mdiCalendarMonthOutline,
    'calendar-star': mdi.mdiCalendarStar,
    'dots-horizontal': mdi.mdiDotsHorizontal,
    'export-variant': mdi.mdiExportVariant,
    'link-variant': mdi.mdiLinkVariant,
    'map-search-outline': mdi.mdiMapSearchOutline,
};

const POINTS = {barIcon: 24, launcher: 48, adaptiveLayer: 108, launchLogo: 96};
const SCALE_SUFFIXES = {'': 1, '@2x': 2, '@3x': 3};
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Sevenish/Images.xcassets';

const draw = (svg: string, pixels: number) => sharp(Buffer.from(svg)).resize(pixels, pixels);

async function save(path: string, content: string | Sharp): Promise<void> {
    const file = new URL(`../../${path}`, import.meta.url);
    await mkdir(new URL('.', file), {recursive: true});
    await writeFile(file, typeof content === 'string' ? content : await content.png({compressionLevel: 9}).toBuffer());
}

async function saveAtEveryScale(pathWithoutEnding: string, svg: string, points: number): Promise<void> {
    for (const [suffix, scale] of Object.entries(SCALE_SUFFIXES)) {
        await save(`${pathWithoutEnding}${suffix}.png`, draw(svg, points * scale));
    }
}

function saveCatalogEntry(folder: string, content: object): Promise<void> {
    const entry = {...content, info: {author: 'xcode', version: 1}};
    return save(`${IOS_CATALOG}/${folder}/Contents.json`, `${JSON.stringify(entry, null, 2)}\n`);
}

function catalogColor(hex: string) {
    const [red, green, blue] = [1, 3, 5].map(start => `0x${hex.slice(start, start + 2)}`);
    return {idiom: 'universal', color: {'color-space': 'srgb', components: {red, green, blue, alpha: '1.000'}}};
}

async function drawForIos(): Promise<void> {
    // Xcode derives every other size. iOS rounds the corners itself, and the store refuses an alpha channel.
    await save(
        `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`,
        draw(LOGO, 1024).flatten({background: PALETTES.light.brand}),
    );
    await saveCatalogEntry('AppIcon.appiconset', {
        images: [{filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024'}],
    });
    await saveAtEveryScale(`${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo`, LOGO, POINTS.launchLogo);
    await saveCatalogEntry('LaunchLogo.imageset', {
        images: Object.entries(SCALE_SUFFIXES).map(([suffix, scale]) => ({
            filename: `LaunchLogo${suffix}.png`,
            idiom: 'universal',
            scale: `${scale}x`,
        })),
    });
    await saveCatalogEntry('Background.colorset', {
        colors: [
            catalogColor(PALETTES.light.background),
            {...catalogColor(PALETTES.dark.background), appearances: [{appearance: 'luminosity', value: 'dark'}]},
        ],
    });
}

async function drawForAndroid(): Promise<void> {
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
        const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
        await save(`${mipmaps}/ic_launcher.png`, draw(LOGO, POINTS.launcher * scale));
        await save(`${mipmaps}/ic_launcher_foreground.png`, draw(ADAPTIVE_FOREGROUND, POINTS.adaptiveLayer * scale));
        await save(`${mipmaps}/ic_launcher_monochrome.png`, draw(ADAPTIVE_MONOCHROME, POINTS.adaptiveLayer * scale));
        await save(`${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`, draw(LOGO, POINTS.launchLogo * scale));
    }
    for (const [folder, {brand, background}] of Object.entries({
        values: PALETTES.light,
        'values-night': PALETTES.dark,
    })) {
        const colors = Object.entries({brand, background, ic_launcher_background: PALETTES.light.brand});
        const lines = colors.map(([name, hex]) => `    <color name="${name}">${hex}</color>\n`);
        await save(`${ANDROID_RESOURCES}/${folder}/colors.xml`, `<resources>\n${lines.join('')}</resources>\n`);
    }
}

for (const [name, path] of Object.entries(BAR_ICON_PATHS)) {
    await saveAtEveryScale(`assets/icons/${name}`, barIcon(path), POINTS.barIcon);
}
await drawForIos();
await drawForAndroid();
