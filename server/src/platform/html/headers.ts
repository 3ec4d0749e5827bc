import type {RequestHandler} from 'express';
import helmet from 'helmet';

const SELF = "'self'";

/** Pages load nothing from another host and run nothing inline. `formTargets` are where a form may also end up. */
export function pageHeaders(formTargets: string[] = []): RequestHandler {
    return helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'none'"],
                baseUri: ["'none'"],
                frameAncestors: ["'none'"],
                connectSrc: [SELF],
                fontSrc: [SELF],
                imgSrc: [SELF],
                scriptSrc: [SELF],
                styleSrc: [SELF],
                formAction: [SELF, ...formTargets],
            },
        },
        referrerPolicy: {policy: 'same-origin'},
        strictTransportSecurity: {includeSubDomains: false},
    });
}
