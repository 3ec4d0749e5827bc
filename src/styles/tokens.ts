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
    stars: '#F59E0B',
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
    stars: '#F59E0B',
};

export const PALETTES = {light, dark};

/** Each weight is a family of its own, because Android picks a font by its file's name and not by `fontWeight`. */
export const FONTS = {regular: 'Figtree-Regular', bold: 'Figtree-Bold', heavy: 'Figtree-ExtraBold'} as const;

export const GUTTER = 16;
export const RADIUS = 12;
export const TOUCH_TARGET = 44;
