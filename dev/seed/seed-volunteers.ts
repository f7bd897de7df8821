import type { DemoChurch } from './seed-church';

export async function seedVolunteers(_church: DemoChurch): Promise<void> {}
