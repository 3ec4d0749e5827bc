/** All that is shown to someone who holds only a link. */
export function firstNameOf({displayName}: {displayName: string}): string {
    return displayName.replace(/ .*/, '');
}
