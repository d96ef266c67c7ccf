import type { IconName } from '@/components/base/Icon';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { PREGNANCY_NOTE } from '@/components/domain/healthNotes';
import { UNCHECKED_MESSAGES } from '@/components/domain/uncheckedLabels';
import { getUncheckedReason } from '@/domain/ingredients/getUncheckedReason';
import { type Finding, getFindingKey } from '@/domain/interactions/findInteractions';
import { findTraceInteractions } from '@/domain/interactions/findTraceInteractions';
import type { InteractionLevel } from '@/domain/interactions/interactionRule';
import { needsPregnancyNote } from '@/domain/interactions/needsPregnancyNote';
import type { Product } from '@/domain/products/product';
import type { ColorRole } from '@/theme/colors';

import type { RoutineReview } from '../useRoutineReview';

interface Section {
  title: string;
  icon: IconName;
  color: ColorRole;
}

export type ReportRow = { key: string } & (
  | ({ type: 'title'; count: number } & Section)
  | { type: 'finding'; finding: Finding; products: Product[]; isTrace: boolean }
  | { type: 'lockedSynergies'; count: number }
  | { type: 'productNote'; product: Product; note: string }
  | { type: 'caption'; text: string }
);

const TRACE_CAPTION: ReportRow = {
  key: 'trace-caption',
  type: 'caption',
  text: 'One of each pair is far down its label, where it usually only preserves the formula. If you know it’s active, switch it on in the product.',
};

/** Returns the rows of the report, from the most urgent section down. Empty sections are left out. */
export function listReportRows(
  { findings, routineProducts, uncheckedProducts }: RoutineReview,
  areSynergiesUnlocked: boolean,
): ReportRow[] {
  const productById = new Map(routineProducts.map((product) => [product.id, product]));

  function createFindingRow(finding: Finding, isTrace: boolean): ReportRow {
    const products = finding.productIds.flatMap((id) => productById.get(id) ?? []);
    return { key: getFindingKey(finding), type: 'finding', finding, products, isTrace };
  }

  function listLevelRows(level: InteractionLevel, title = LEVEL_STYLES[level].label): ReportRow[] {
    const rows = findings
      .filter(({ rule }) => rule.level === level)
      .map((finding) => createFindingRow(finding, false));
    const section = { title, icon: LEVEL_STYLES[level].icon, color: level };
    if (level !== 'synergy' || areSynergiesUnlocked) return createSection(section, rows);
    return createSection(
      section,
      [{ key: 'locked', type: 'lockedSynergies', count: rows.length }],
      rows.length,
    );
  }

  const traceRows = findTraceInteractions(routineProducts).map((finding) =>
    createFindingRow(finding, true),
  );
  return [
    ...listLevelRows('avoid'),
    ...listLevelRows('caution'),
    ...createSection(
      { title: 'Not checked', icon: 'help-circle', color: 'caution' },
      uncheckedProducts.flatMap(createUncheckedRow),
    ),
    ...listLevelRows('synergy'),
    ...listLevelRows('safe', 'Safe pairs confirmed'),
    ...createSection(
      { title: 'Trace amounts', icon: 'water', color: 'textSecondary' },
      [TRACE_CAPTION, ...traceRows],
      traceRows.length,
    ),
    ...createSection(
      { title: 'Good to know', icon: 'information-circle', color: 'textSecondary' },
      routineProducts.filter(needsPregnancyNote).map(createPregnancyRow),
    ),
  ];
}

function createSection(section: Section, rows: ReportRow[], count = rows.length): ReportRow[] {
  return count === 0 ? [] : [{ key: section.title, type: 'title', count, ...section }, ...rows];
}

function createUncheckedRow(product: Product): ReportRow[] {
  const reason = getUncheckedReason(product);
  if (!reason) return [];
  return [
    {
      key: `unchecked-${product.id}`,
      type: 'productNote',
      product,
      note: UNCHECKED_MESSAGES[reason],
    },
  ];
}

function createPregnancyRow(product: Product): ReportRow {
  return { key: `pregnancy-${product.id}`, type: 'productNote', product, note: PREGNANCY_NOTE };
}
