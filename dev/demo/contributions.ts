import type {Demo} from './Demo';

export async function seedContributions(_demo: Demo): Promise<void> {}
