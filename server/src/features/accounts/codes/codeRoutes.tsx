import {emailAddress, parse, Refusal} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {Router, type RequestHandler} from 'express';
import type {ReactNode} from 'react';
import {object, string} from 'yup';
import type {Context} from '../../../platform/context';
import {sendPage} from '../../../platform/html/Page';
import {formBody} from '../../../platform/http/bodies';
import {browserId} from '../../../platform/http/browserId';
import type {Exchange} from '../../../platform/http/endpoints';
import {networkOf} from '../../../platform/http/network';
import {addressAwaitingCode, CODE_DIGITS, mailCode, redeemCode, type CodeRequest} from './codeService';
import {AddressForm, CodeForm} from './forms';

const NOT_A_CODE = `Enter the ${CODE_DIGITS} digits from the e-mail.`;

const addressSchema = object({email: emailAddress().required('Enter your e-mail address.')});
const codeSchema = object({
    code: string()
        .transform((typed: string) => typed.normalize('NFKC').replace(/\D/g, ''))
        .length(CODE_DIGITS, NOT_A_CODE)
        .required(NOT_A_CODE),
});

export interface CodeFlow {
    title: string;
    /** Shown above the address field. */
    introduction: ReactNode;
    /** Completes the mail's "Enter this code to …". */
    purpose: string;
    /** The secret that ties a code to the browser that asked. By default, a cookie of these pages' own. */
    requestId?(context: Context, exchange: Exchange): string;
    suggestedAddress?(exchange: Exchange): string | undefined;
    /** Answers the request that proved the address. */
    onProven(email: string, exchange: Exchange): Promise<void>;
}

type Step = (codeRequest: CodeRequest, exchange: Exchange, error?: string) => Promise<void>;

/**
 * Two pages that prove an e-mail address, to mount under a path. Every address gets a code, so that the pages tell
 * nobody who has an account.
 */
export function codeRoutes(context: Context, flow: CodeFlow): Router {
    const {title, introduction, purpose, requestId = browserId} = flow;

    const showAddressForm: Step = async (codeRequest, {request, response}, error) => {
        const email =
            request.body?.email ??
            (await addressAwaitingCode(context, codeRequest)) ??
            flow.suggestedAddress?.({request, response});
        sendPage(
            response,
            <AddressForm title={title} path={request.baseUrl} email={email} error={error}>
                {introduction}
            </AddressForm>,
        );
    };

    const showCodeForm: Step = async (codeRequest, {request, response}, error) => {
        const email = await addressAwaitingCode(context, codeRequest);
        if (!email) {
            return response.redirect(303, request.baseUrl);
        }
        const resent = 'resent' in request.query;
        sendPage(response, <CodeForm path={request.baseUrl} email={email} error={error} resent={resent} />);
    };

    const send: Step = async (codeRequest, {request, response}) => {
        await mailCode(context, codeRequest, parse(addressSchema, {...request.body}).email);
        response.redirect(303, `${request.baseUrl}/code`);
    };

    const sendAgain: Step = async (codeRequest, {request, response}) => {
        const email = await addressAwaitingCode(context, codeRequest);
        if (email) {
            await mailCode(context, codeRequest, email);
        }
        response.redirect(303, `${request.baseUrl}/code?resent`);
    };

    const check: Step = async (codeRequest, exchange) => {
        const {code} = parse(codeSchema, {...exchange.request.body});
        await flow.onProven(await redeemCode(context, codeRequest, code), exchange);
    };

    function handle(step: Step, showRefusal?: Step): RequestHandler {
        return async (request, response) => {
            const exchange = {request, response};
            const codeRequest = {id: requestId(context, exchange), purpose, ip: networkOf(request)};
            try {
                await step(codeRequest, exchange);
            } catch (error) {
                // Any other refusal is nothing that the form could mend, and gets a page of its own.
                const mendable = ['INVALID_INPUT', 'RATE_LIMITED', 'UNAVAILABLE'];
                if (!showRefusal || !(error instanceof Refusal) || !mendable.includes(error.code)) {
                    throw error;
                }
                response.status(error.status);
                await showRefusal(codeRequest, exchange, error.message);
            }
        };
    }

    return Router()
        .use(cookieParser(), formBody)
        .get('/', handle(showAddressForm))
        .post('/', handle(send, showAddressForm))
        .get('/code', handle(showCodeForm))
        .post('/code', handle(check, showCodeForm))
        .post('/new-code', handle(sendAgain, showCodeForm));
}
