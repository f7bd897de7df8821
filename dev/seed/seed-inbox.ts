import type { DemoChurch } from './seed-church';

export async function seedInbox(_church: DemoChurch): Promise<void> {}
