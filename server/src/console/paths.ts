export const SIGN_IN_PATH = '/console/sign-in';
export const SIGN_IN_AGAIN_PATH = '/console/sign-in-again';
export const SIGN_OUT_PATH = '/console/sign-out';
