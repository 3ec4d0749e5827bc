import type {Demo} from './Demo';

export async function seedPlans(_demo: Demo): Promise<void> {}
