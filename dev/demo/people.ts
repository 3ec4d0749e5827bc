import type {Demo} from './Demo';

export async function seedPeople(_demo: Demo): Promise<void> {}
