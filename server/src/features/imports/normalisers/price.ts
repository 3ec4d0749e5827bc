const WORDS = [
    /^(one|cheap|inexpensive|budget|low|affordable)$/,
    /^(two|moderate|moderately priced|medium|mid|mid ?range|average)$/,
    /^(three|expensive|pricey|high|upscale)$/,
    /^(four|very expensive|very high|luxury|fine dining|ultra high end)$/,
];

/** Reads 1 to 4, "$$" or a word. An amount such as "$15" is no level, and stays unknown. */
export function readPriceLevel(value = ''): number | null {
    const text = value
        .toLowerCase()
        .replace(/[\s_-]+/g, ' ')
        .replace('price level', '')
        .trim();
    if (/^(\p{Sc} ?){1,4}$/u.test(text) && !/[-–]/.test(value)) {
        return text.replaceAll(' ', '').length;
    }
    if (/^[1-4]([.,]0+)?$/.test(value.trim())) {
        return parseInt(text, 10);
    }
    return WORDS.findIndex(words => words.test(text)) + 1 || null;
}
