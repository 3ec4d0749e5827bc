export const SIGN_IN_PROVIDERS = ['apple', 'google', 'email'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

/** How the app reaches the server's own OpenID issuer. It also sends `provider` as an extra parameter. */
export const SIGN_IN = {
    issuerPath: '/oidc',
    authorizationPath: '/oidc/auth',
    tokenPath: '/oidc/token',
    clientId: 'sevenish-app',
    redirectUri: 'app.sevenish.auth:/callback',
    scopes: ['openid', 'email'],
} as const;

/** What the app may read in an identity token. */
export interface IdentityClaims {
    email: string;
    /** As Apple or Google gave it, to prefill onboarding. */
    name?: string;
}

/** The paths of the web pages about accounts. */
export const ACCOUNT_PAGES = {terms: '/terms', privacy: '/privacy', deletion: '/delete-account'} as const;
