import {runInNewContext} from 'node:vm';

/** Answers every question with itself, and so stands for any native module, or for a promise that never settles. */
function anything(known: Record<PropertyKey, unknown> = {}): any {
    const answers = {[Symbol.toPrimitive]: () => '', [Symbol.iterator]: () => [].values(), ...known};
    return new Proxy(function () {}, {
        get: (target, key) => (Object.hasOwn(answers, key) ? answers[key] : (target[key] ??= anything())),
        apply: () => anything(),
    });
}

/** Runs a release bundle up to where it waits for the native side to ask for a screen. Gives the modules that loaded. */
export function loadedAtStartUp(code: string): Set<number> {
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
            ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame'].map(name => [
                name,
                () => 0,
            ]),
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
    runInNewContext(code, phone, {filename: 'bundle', displayErrors: false});
    return loaded;
}
