import type { SkippedRow } from '../../domain/import/parsedPlace';
import type { ImportPlan, PlannedRow } from '../../domain/import/planImport';

export const PREVIEW_GROUPS = ['new', 'unlocated', 'duplicate', 'skipped'] as const;
export type PreviewGroup = (typeof PREVIEW_GROUPS)[number];

export type RowsByGroup = Record<PreviewGroup, (PlannedRow | SkippedRow)[]>;

export function groupRows(plan: ImportPlan, savesApproximatePins: boolean): RowsByGroup {
  const { exactRows, approximateRows, unlocatedRows } = plan;
  return {
    new: savesApproximatePins ? [...exactRows, ...approximateRows] : exactRows,
    unlocated: savesApproximatePins ? unlocatedRows : [...approximateRows, ...unlocatedRows],
    duplicate: plan.duplicateRows,
    skipped: plan.skippedRows,
  };
}
