export const HOME_PATH = '/console';
export const SIGN_IN_PATH = '/console/sign-in';

/** A page of the owners' portal. */
export function ownerPath(place: {id: string}, ...rest: string[]): string {
    return ['/console/my', place.id, ...rest].join('/');
}
