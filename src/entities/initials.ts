/** The first character of a name's first word and of its last. */
export function initialsOf(name: string): string {
    const [first = '', ...others] = name.normalize().trim().split(/\s+/);
    return [first, ...others.slice(-1)]
        .map(word => Array.from(word)[0] ?? '')
        .join('')
        .toUpperCase();
}
