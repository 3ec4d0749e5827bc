import {invariant} from 'es-toolkit';
import {createContext, useContext} from 'react';
import type {Services} from '../services/createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = useContext(ServicesContext);
    invariant(services, 'This must be rendered inside a ScreenFrame.');
    return services;
}
