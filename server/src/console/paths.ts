export const HOME_PATH = '/console';
export const SIGN_IN_PATH = '/console/sign-in';
export const SIGN_IN_AGAIN_PATH = '/console/sign-in-again';
export const SIGN_OUT_PATH = '/console/sign-out';

/** A page of the owners' portal. */
export function ownerPath(place: {id: string}, ...rest: string[]): string {
    return ['/console/my', place.id, ...rest].join('/');
}
