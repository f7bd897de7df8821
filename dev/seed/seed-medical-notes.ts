import type { DemoChurch } from './seed-church';

export async function seedMedicalNotes(_church: DemoChurch): Promise<void> {}
