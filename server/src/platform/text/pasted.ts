/** Text copied from a contact card or a web page brings invisible marks and typographic dashes. */
export function tidyPasted(typed: string): string {
    return typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Dash}/gu, '-')
        .trim();
}

export function tidyPhone(typed: string): string {
    return tidyPasted(typed).replace(/^(tel|phone)[.:]* */i, '');
}

/** Adds the scheme that people leave out. Anything else is left for the schema to explain. */
export function tidyLink(typed: string): string {
    const link = typed.replace(/\p{Cf}/gu, '').trim();
    const lacksScheme = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]|$)/u.test(link);
    return lacksScheme ? `https://${link}` : link.replace(/^https?:/i, scheme => scheme.toLowerCase());
}
