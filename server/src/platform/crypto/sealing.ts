import {EncryptJWT, jwtDecrypt} from 'jose';
import {perServer, type Context} from '../context';
import {deriveKey} from './secrets';

const sealingKey = perServer(context => deriveKey(context, 'sealed value'));

/** Encrypts a value that the server must read back, so that a copy of the database doesn't give it away. */
export function seal(context: Context, value: unknown): Promise<string> {
    return new EncryptJWT({value}).setProtectedHeader({alg: 'dir', enc: 'A256GCM'}).encrypt(sealingKey(context));
}

export async function unseal<T>(context: Context, sealed: string): Promise<T> {
    const {payload} = await jwtDecrypt<{value: T}>(sealed, sealingKey(context));
    return payload.value;
}
