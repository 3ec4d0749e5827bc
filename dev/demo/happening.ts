import type {Demo} from './Demo';

export async function seedHappening(_demo: Demo): Promise<void> {}
