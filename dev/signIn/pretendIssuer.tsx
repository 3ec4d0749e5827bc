import {createHash, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import express, {type RequestHandler, type Response} from 'express';
import {OAuth2Issuer, OAuth2Service} from 'oauth2-mock-server';
import type {ReactElement} from 'react';
import {Field} from '../../server/src/platform/html/Field';
import {Document, sendPage} from '../../server/src/platform/html/Page';
import {formBody} from '../../server/src/platform/http/bodies';

export type Fields = Record<string, string>;

/** Whoever the tester says they are on the consent page. */
export interface Visitor {
    subject: string;
    email: string;
    name: string;
    /** Whether they ticked the provider's `option`. */
    ticked: boolean;
}

/** Where one provider differs from plain OpenID Connect. */
export interface Manner {
    title: string;
    option: string;
    cancelError: string;
    acceptsRequest(query: Fields): boolean;
    acceptsClient(form: Fields, issuerUrl: string): Promise<boolean>;
    consent(visitor: Visitor): {claims: object; extraReply?: Fields; refreshToken?: string};
    sendReply(response: Response, redirectUri: string, reply: Fields): void;
    revoke?(token: string): void;
}

interface AuthorizationRequest extends Fields {
    client_id: string;
    redirect_uri: string;
    state: string;
}

const sha256 = (text: string, encoding: 'hex' | 'base64url') => createHash('sha256').update(text).digest(encoding);

export function PretendPage({title, children}: {title: string; children: ReactElement}): ReactElement {
    return (
        <Document title={title}>
            <main className="column">
                <h1>{title}</h1>
                <p className="notice">This stands in for the real provider. You can be anyone.</p>
                {children}
            </main>
        </Document>
    );
}

function ConsentPage({title, option}: Manner): ReactElement {
    return (
        <PretendPage title={title}>
            <form method="post">
                <Field label="Name" name="name" defaultValue="Robin Okafor" />
                <Field label="E-mail address" name="email" type="email" defaultValue="robin@sevenish.test" />
                <label className="check">
                    <input type="checkbox" name="option" />
                    {option}
                </label>
                <p>
                    <button className="wide">Allow</button>
                </p>
                <button className="wide quiet" name="cancel" value="yes">
                    Don’t allow
                </button>
            </form>
        </PretendPage>
    );
}

/** An OpenID provider on loopback. The mock library gives its metadata and keys; the checks that it lacks are here. */
export async function startPretendIssuer(host: string, manner: Manner): Promise<{url: string; close(): void}> {
    const issuer = new OAuth2Issuer();
    await issuer.keys.generate('RS256');
    const grants = new Map<string, {query: AuthorizationRequest} & ReturnType<Manner['consent']>>();

    const app = express().use(formBody);
    const listener = app.listen(0, '127.0.0.1');
    listener.keepAliveTimeout = 0;
    await once(listener, 'listening');
    const url = `http://${host}:${(listener.address() as AddressInfo).port}`;
    issuer.url = url;

    const requireClient: RequestHandler = async ({body}, response, next) =>
        (await manner.acceptsClient(body, url)) ? next() : response.status(400).json({error: 'invalid_client'});

    app.use('/authorize', ({query}, response, next) =>
        manner.acceptsRequest(query as Fields) ? next() : response.status(400).json({error: 'invalid_request'}),
    );
    app.get('/authorize', (_, response) => sendPage(response, <ConsentPage {...manner} />));
    app.post('/authorize', (request, response) => {
        const query = request.query as AuthorizationRequest;
        const {email = '', name = '', option, cancel} = request.body;
        const reply = (fields: Fields) =>
            manner.sendReply(response, query.redirect_uri, {...fields, state: query.state});
        if (cancel) {
            return reply({error: manner.cancelError});
        }
        const code = randomUUID();
        const subject = sha256(manner.title + email, 'hex').slice(0, 20);
        const grant = {query, ...manner.consent({subject, email, name, ticked: Boolean(option)})};
        grants.set(code, grant);
        reply({code, ...grant.extraReply});
    });

    app.post('/token', requireClient, async ({body}, response) => {
        const grant = grants.get(body.code);
        grants.delete(body.code);
        const challenge = body.code_verifier && sha256(body.code_verifier, 'base64url');
        if (!grant || grant.query.redirect_uri !== body.redirect_uri || grant.query.code_challenge !== challenge) {
            return response.status(400).json({error: 'invalid_grant'});
        }
        const claims = {aud: grant.query.client_id, nonce: grant.query.nonce, ...grant.claims};
        response.json({
            token_type: 'Bearer',
            access_token: randomUUID(),
            expires_in: 3600,
            refresh_token: grant.refreshToken,
            id_token: await issuer.buildToken({scopesOrTransform: (_, payload) => Object.assign(payload, claims)}),
        });
    });
    app.post('/revoke', requireClient, ({body}, response) => {
        manner.revoke?.(body.token);
        response.end();
    });

    for (const folder of ['server/public', 'assets', 'assets/brand']) {
        app.use('/static', express.static(fileURLToPath(new URL(`../../${folder}`, import.meta.url))));
    }
    app.use(new OAuth2Service(issuer).requestHandler);
    return {url, close: () => listener.close().closeAllConnections()};
}
