import type { TagProps } from '@/components/base/Tag';
import { LEVEL_STYLES } from '@/components/domain/levelStyles';
import { UNCHECKED_TAG } from '@/components/domain/uncheckedLabels';
import { isMovedToEvening } from '@/domain/routine/isEveningOnly';

import { WARNING_LEVELS } from './describeRoutine';
import type { RoutineReview } from './useRoutineReview';

const MAX_LISTED_STEP_COUNT = 3;

/** Returns the tags of each step of the routine, by product id. */
export function listStepTags({
  routineProducts,
  findings,
  uncheckedProducts,
}: RoutineReview): Map<string, TagProps[]> {
  const stepNumberById = new Map(routineProducts.map(({ id }, index) => [id, index + 1]));
  const tagsById = new Map(routineProducts.map(({ id }): [string, TagProps[]] => [id, []]));

  for (const level of WARNING_LEVELS) {
    const otherIdsById = new Map(routineProducts.map(({ id }) => [id, new Set<string>()]));
    for (const { rule, productIds } of findings) {
      if (rule.level !== level) continue;
      otherIdsById.get(productIds[0])?.add(productIds[1]);
      otherIdsById.get(productIds[1])?.add(productIds[0]);
    }
    for (const [id, otherIds] of otherIdsById) {
      if (otherIds.size === 0) continue;
      const stepNumbers = [...otherIds].flatMap((otherId) => stepNumberById.get(otherId) ?? []);
      const { label, icon } = LEVEL_STYLES[level];
      tagsById
        .get(id)
        ?.push({ label: `${label} with ${formatSteps(stepNumbers)}`, tone: level, icon });
    }
  }

  for (const { id } of routineProducts.filter(isMovedToEvening)) {
    tagsById.get(id)?.push({ label: 'Evenings only', tone: 'caution', icon: 'moon' });
  }
  for (const { id } of uncheckedProducts) tagsById.get(id)?.push(UNCHECKED_TAG);
  return tagsById;
}

function formatSteps(stepNumbers: number[]): string {
  if (stepNumbers.length > MAX_LISTED_STEP_COUNT) return `${stepNumbers.length} steps`;
  const noun = stepNumbers.length === 1 ? 'step' : 'steps';
  return `${noun} ${stepNumbers.sort((a, b) => a - b).join(', ')}`;
}
