import {createContext, runInContext} from 'node:vm';
import {MISSING_BUILT_INS} from './hermes';

/** Stands in for any native module: each property and call gives another such object. Awaiting it never ends. */
function anything(known: Record<PropertyKey, unknown> = {}): any {
    const answers = {[Symbol.toPrimitive]: () => '', [Symbol.iterator]: () => [].values(), ...known};
    return new Proxy(function () {}, {
        get: (target, key) => (Object.hasOwn(answers, key) ? answers[key] : (target[key] ??= anything())),
        apply: () => anything(),
    });
}

/** Runs a release bundle, without the built-ins that Hermes lacks, until it waits to be asked for a screen. */
export function runStartUp(code: string): {loaded: Set<number>; globalNames: string[]} {
    const loaded = new Set<number>();
    let defineModule: Function;
    const nativeModules = anything({
        RNCConfigModule: {getConfig: () => ({config: {SERVER_URL: 'https://sevenish.example'}})},
        ExponentConstants: {},
        // Expo looks for these, and a bare app has none of them.
        EXDevLauncher: null,
        ExpoGo: null,
        ExpoUpdates: null,
    });
    const phone = {
        // Hermes has these built in.
        ...{TextEncoder, atob, btoa},
        RN$Bridgeless: true,
        RN$registerCallableModule() {},
        nativeModuleProxy: nativeModules,
        nativeFabricUIManager: anything(),
        expo: anything({modules: nativeModules}),
        __workletsModuleProxy: anything(),
        __reanimatedModuleProxy: anything(),
        ...Object.fromEntries(
            [
                'setTimeout',
                'clearTimeout',
                'setInterval',
                'clearInterval',
                'requestAnimationFrame',
                'cancelAnimationFrame',
            ].map(name => [name, () => 0]),
        ),
        set __d(define: Function) {
            defineModule = define;
        },
        get __d() {
            return (factory: Function, id: number, dependencies: number[]) => {
                const recorded = (...parameters: unknown[]) => {
                    loaded.add(id);
                    factory(...parameters);
                };
                defineModule(recorded, id, dependencies);
            };
        },
        // React Native would hand an error to the native side, which here would swallow it.
        RN$useAlwaysAvailableJSErrorHandling: true,
        RN$handleException(error: Error, isFatal: boolean) {
            if (isFatal) {
                throw error;
            }
        },
    };
    const context = createContext(phone);
    runInContext(MISSING_BUILT_INS.map(builtIn => `delete ${builtIn};`).join(''), context);
    runInContext(code, context, {filename: 'bundle', displayErrors: false});
    return {loaded, globalNames: runInContext('Object.getOwnPropertyNames(globalThis)', context)};
}
