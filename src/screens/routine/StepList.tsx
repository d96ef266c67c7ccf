import type { ReactElement } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import type { RoutineStep } from '@/domain/routine/buildRoutineSteps';
import { ANIMATION_DURATION_MS } from '@/theme/metrics';

import { listStepTags } from './listStepTags';
import { StepCard } from './StepCard';
import type { RoutineReview } from './useRoutineReview';

const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);
const REORDER_ANIMATION = LinearTransition.duration(ANIMATION_DURATION_MS);

interface StepListProps {
  steps: RoutineStep[];
  review: RoutineReview;
  onOpenProduct: (productId: string) => void;
}

export function StepList({ steps, review, onOpenProduct }: StepListProps): ReactElement[] {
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
