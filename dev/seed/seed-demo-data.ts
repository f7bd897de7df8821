import type { Dependencies } from '../../functions/src/dependencies';
import { type DemoChurch, seedChurch } from './seed-church';
import { type DemoDaycare, seedDaycare } from './seed-daycare';
import { seedInbox } from './seed-inbox';
import { seedMedicalNotes } from './seed-medical-notes';
import { seedVolunteers } from './seed-volunteers';

export interface DemoData {
  church: DemoChurch;
  daycare: DemoDaycare;
}

export async function seedDemoData(
  dependencies: Dependencies,
  timezone: string,
): Promise<DemoData> {
  const [church, daycare] = await Promise.all([
    seedChurch(dependencies, timezone),
    seedDaycare(dependencies, timezone),
  ]);
  await seedVolunteers(church);
  await seedMedicalNotes(church);
  await seedInbox(church);
  return { church, daycare };
}
