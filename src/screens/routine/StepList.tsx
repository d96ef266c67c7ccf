import { type ReactElement, useDeferredValue } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { buildRoutineSteps } from '@/domain/routine/buildRoutineSteps';
import { useSettingsStore } from '@/store/appContext';
import { ANIMATION_DURATION_MS } from '@/theme/metrics';

import { listStepTags } from './listStepTags';
import { StepCard } from './StepCard';
import type { RoutineReview } from './useRoutineReview';

/** Enough to fill a screen. The other steps follow in a background render. */
const FIRST_RENDER_STEP_COUNT = 8;
const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);
const REORDER_ANIMATION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface StepListProps {
  review: RoutineReview;
  onOpenProduct: (productId: string) => void;
}

export function StepList({ review, onOpenProduct }: StepListProps): ReactElement[] {
  const waitSecByTexture = useSettingsStore((state) => state.settings.waitSecByTexture);
  const renderedStepCount = useDeferredValue(Infinity, FIRST_RENDER_STEP_COUNT);
  const steps = buildRoutineSteps(review.routineProducts, waitSecByTexture).slice(
    0,
    renderedStepCount,
  );
  const tagsById = listStepTags(review);
  return steps.map((step, index) => (
    <Animated.View key={step.product.id} entering={ENTERING_ANIMATION} layout={REORDER_ANIMATION}>
      <StepCard
        step={step}
        stepNumber={index + 1}
        tags={tagsById.get(step.product.id) ?? []}
        onPress={() => onOpenProduct(step.product.id)}
      />
    </Animated.View>
  ));
}
