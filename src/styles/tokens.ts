const light = {
    brand: '#3D2C8D',
    onBrand: '#FFFFFF',
    tint: '#ECE8FB',
    background: '#FFFFFF',
    raised: '#F4F2F9',
    line: '#E6E3EE',
    text: '#1C1830',
    muted: '#625E73',
    open: '#11734B',
    openGround: '#DFF5E9',
    notice: '#7A4B00',
    noticeGround: '#FFF1D1',
    danger: '#B3261E',
    dangerGround: '#FCE9E7',
    stars: '#F59E0B',
    /** The pin of a saved place. */
    saved: '#B45309',
    /** Whatever floats over the screen: sheets, dialogs, controls on the map. */
    floating: '#FFFFFF',
    /** The chosen part of a segmented control. */
    thumb: '#FFFFFF',
    /** A chip that isn't chosen. In the dark it must stand out on a sheet too. */
    chip: '#F4F2F9',
    outline: '#8B86A0',
    scrim: 'rgba(20, 17, 31, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
    brand: '#B9ABFF',
    onBrand: '#14111F',
    tint: '#2B2450',
    background: '#14111F',
    raised: '#221E35',
    line: '#2F2A45',
    text: '#F2F0FA',
    muted: '#A9A4BD',
    open: '#6FDDA8',
    openGround: '#123526',
    notice: '#FFD27A',
    noticeGround: '#3D2E0B',
    danger: '#FFB4AB',
    dangerGround: '#44191A',
    stars: '#F59E0B',
    saved: '#FF9F5A',
    floating: '#1C182C',
    thumb: '#38305F',
    chip: '#2C2743',
    outline: '#7A7494',
    scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = {light, dark};

/** The same in both themes: the evening sky behind Welcome, and whatever is drawn over it or over a photo. */
export const FIXED_COLORS = {
    white: '#FFFFFF',
    black: '#000000',
    ink: light.text,
    amber: '#FFC24B',
    haze: '#E4DEFF',
    sky: ['#1D1548', '#3D2C8D', '#7A3E8F'],
    /** The card of a plan that is decided. */
    dusk: ['#3D2C8D', '#5B45C2'],
    avatars: ['#7A3E8F', '#147A73', '#A3243B', '#2F5DB3', '#8A5300', '#3F7027', '#5B45C2', '#A8366F'],
} as const;

/** Each weight is a family of its own, because Android picks a font by its file's name and not by `fontWeight`. */
export const FONTS = {regular: 'Figtree-Regular', bold: 'Figtree-Bold', heavy: 'Figtree-ExtraBold'} as const;

export const GUTTER = 16;
export const RADIUS = 12;
export const TOUCH_TARGET = 44;
export const SHADOW = '0 2px 8px rgba(20, 17, 31, 0.18)';
