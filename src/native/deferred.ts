import {createElement, type ComponentType} from 'react';

/** A proxy for an object of methods. Its module and library load when a method is first used. */
export function deferred<Capability extends object>(load: () => Capability): Capability {
    return new Proxy({} as Capability, {get: (_, member) => Reflect.get(load(), member)});
}

/** A proxy for a view. Its module and library load when it is first drawn. */
export function deferredView<Props extends object>(load: () => ComponentType<Props>): ComponentType<Props> {
    return props => createElement(load(), props);
}
