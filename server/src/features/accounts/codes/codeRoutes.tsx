import {emailAddress, parse, Refusal} from '@sevenish/contract';
import cookieParser from 'cookie-parser';
import {Router, type RequestHandler} from 'express';
import type {ReactNode} from 'react';
import {object, string} from 'yup';
import type {Context} from '../../../platform/context';
import {sendPage} from '../../../platform/html/Page';
import {formBody, formFields} from '../../../platform/http/bodies';
import {browserId} from '../../../platform/http/browserId';
import type {Exchange} from '../../../platform/http/endpoints';
import {networkOf} from '../../../platform/http/network';
import {answerOnce} from '../signIn/answerOnce';
import {CODE_DIGITS, LONG_CODE_DIGITS} from './codeMailQueries';
import {awaitedCode, mailCode, redeemCode, type CodeRequest} from './codeService';
import {AddressForm, CodeForm, RESEND_OUTCOMES} from './forms';

const addressSchema = object({email: emailAddress().required('Enter your e-mail address.')});

/** Either length is taken, since a spare code may have been mailed after the page was drawn. */
function codeSchema(expectedDigits = CODE_DIGITS) {
    const message = `Enter the ${expectedDigits} digits from the e-mail.`;
    return object({
        code: string()
            .transform((typed: string) => typed.normalize('NFKC').replace(/\D/g, ''))
            .test('digits', message, code => code?.length === CODE_DIGITS || code?.length === LONG_CODE_DIGITS)
            .required(message),
    });
}

export interface CodeFlow {
    title: string;
    /** Shown above the address field. */
    introduction: ReactNode;
    /** Completes the mail's "Enter this code to …". */
    purpose: string;
    /** Runs before each step, and may answer in its place. */
    admit?: RequestHandler;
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
    const {title, introduction, purpose, admit = [], requestId = browserId} = flow;

    const showAddressForm: Step = async (codeRequest, {request, response}, error) => {
        const email =
            formFields(request).email ??
            (await awaitedCode(context, codeRequest))?.email ??
            flow.suggestedAddress?.({request, response});
        sendPage(
            response,
            <AddressForm title={title} path={request.baseUrl} email={email} error={error}>
                {introduction}
            </AddressForm>,
        );
    };

    const showCodeForm: Step = async (codeRequest, {request, response}, error) => {
        const awaited = await awaitedCode(context, codeRequest);
        if (!awaited) {
            return response.redirect(303, request.baseUrl);
        }
        const resendOutcome = RESEND_OUTCOMES.find(outcome => outcome in request.query);
        sendPage(
            response,
            <CodeForm path={request.baseUrl} {...awaited} error={error} resendOutcome={resendOutcome} />,
        );
    };

    const send: Step = async (codeRequest, {request, response}) => {
        await mailCode(context, codeRequest, parse(addressSchema, formFields(request)).email);
        response.redirect(303, `${request.baseUrl}/code`);
    };

    const sendAgain: Step = async (codeRequest, {request, response}) => {
        const awaited = await awaitedCode(context, codeRequest);
        const sent = awaited && (await mailCode(context, codeRequest, awaited.email));
        response.redirect(303, `${request.baseUrl}/code?${sent ? 'resent' : 'kept'}`);
    };

    const check: Step = async (codeRequest, exchange) => {
        const awaited = await awaitedCode(context, codeRequest);
        const {code} = parse(codeSchema(awaited?.spare?.digits), formFields(exchange.request));
        await flow.onProven(await redeemCode(context, codeRequest, code), exchange);
    };

    function handle(step: Step, showRefusal?: Step): RequestHandler {
        return async (request, response) => {
            const exchange = {request, response};
            const codeRequest = {id: requestId(context, exchange), purpose, ip: networkOf(request)};
            try {
                await step(codeRequest, exchange);
            } catch (error) {
                // Editing the form can't fix any other refusal, so those get an error page.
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
        .use(answerOnce(context, ({method, cookies}) => method === 'POST' && cookies.browser))
        .get('/', admit, handle(showAddressForm))
        .post('/', admit, handle(send, showAddressForm))
        .get('/code', admit, handle(showCodeForm))
        .post('/code', admit, handle(check, showCodeForm))
        .post('/new-code', admit, handle(sendAgain, showCodeForm));
}
