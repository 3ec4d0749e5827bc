/** People who only have a link see first names, never full names. */
export function firstNameOf({displayName}: {displayName: string}): string {
    return displayName.replace(/ .*/, '');
}
