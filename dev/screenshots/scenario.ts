import type { DemoData } from '../seed/seed-demo-data';
import type { ScreenshotSession } from './screenshot-session';

export type Scenario = (app: ScreenshotSession, demo: DemoData) => Promise<void>;

/** The scenarios of one file run in order on one freshly seeded backend. */
export type ScenarioTable = Record<string, Scenario>;
