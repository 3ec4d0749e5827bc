import type {SignInProvider} from '@sevenish/contract';

export type {SignInProvider};

/** Runs the server's sign-in pages in the browser sheet. Gives the identity token, or null when the person cancels. */
export type SignIn = (provider: SignInProvider) => Promise<string | null>;
