import type {Demo} from './Demo';

export async function seedConsole(_demo: Demo): Promise<void> {}
