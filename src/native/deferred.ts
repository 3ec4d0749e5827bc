import {createElement, type ComponentType} from 'react';

/** Stands for an object of methods whose module, with its library, loads when one of them is first called for. */
export function deferred<Capability extends object>(load: () => Capability): Capability {
    return new Proxy({} as Capability, {get: (_, member) => Reflect.get(load(), member)});
}

/** Stands for a view whose module, with its library, loads when it is first drawn. */
export function deferredView<Props extends object>(load: () => ComponentType<Props>): ComponentType<Props> {
    return props => createElement(load(), props);
}
