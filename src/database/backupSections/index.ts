import type { BackupSection } from '../../types/backupSection';
import type { Topic } from '../../types/events';
import { preferencesSection } from './preferences';

/** Restored in this order, after the receipts. */
export const backupSections: readonly BackupSection[] = [preferencesSection];

/** The topics whose data the sections hold. */
export const backupTopics: readonly Topic[] = [
  'adjustmentMarks',
  'alertLog',
  'recentSearches',
  'saved',
  'settings',
];
