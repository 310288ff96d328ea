import type { BackupSection } from '../../types/backupSection';
import type { Topic } from '../../types/events';
import { adjustmentMarksSection } from './adjustmentMarks';
import { alertLogSection } from './alertLog';
import { offerNamesSection } from './offerNames';
import { preferencesSection } from './preferences';
import { savedProductsSection } from './savedProducts';

/** Restored in this order, after the receipts. */
export const backupSections: readonly BackupSection[] = [
  savedProductsSection,
  alertLogSection,
  adjustmentMarksSection,
  offerNamesSection,
  preferencesSection,
];

/** The topics whose data the sections hold. */
export const backupTopics: readonly Topic[] = [
  'adjustmentMarks',
  'alertLog',
  'catalog',
  'saved',
  'settings',
];
