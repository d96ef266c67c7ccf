import type { ComponentProps, ReactElement } from 'react';

import { FeatureRow } from '@/components/base/FeatureRow';
import { FREE_PRODUCT_LIMIT, PRO_FEATURES, type ProFeature } from '@/domain/entitlement/proAccess';

const FEATURE_ROWS: Record<ProFeature, ComponentProps<typeof FeatureRow>> = {
  unlimitedProducts: {
    icon: 'infinite',
    title: 'Unlimited products',
    description: `Your whole shelf, not just ${FREE_PRODUCT_LIMIT}`,
  },
  scanner: {
    icon: 'scan',
    title: 'Label scanner',
    description: 'Read ingredients with the camera',
  },
  runner: {
    icon: 'timer-outline',
    title: 'Step timer',
    description: 'A nudge when it’s time for the next layer',
  },
  journal: {
    icon: 'book-outline',
    title: 'Skin journal',
    description: 'See what goes with your better days',
  },
  synergies: {
    icon: 'sparkles-outline',
    title: 'Ingredient synergies',
    description: 'Find the pairs that work better together',
  },
};

interface ProFeatureListProps {
  firstFeature: ProFeature | null;
}

export function ProFeatureList({ firstFeature }: ProFeatureListProps): ReactElement {
  const features = [
    ...PRO_FEATURES.filter((feature) => feature === firstFeature),
    ...PRO_FEATURES.filter((feature) => feature !== firstFeature),
  ];
  return (
    <>
      {features.map((feature) => (
        <FeatureRow key={feature} {...FEATURE_ROWS[feature]} />
      ))}
    </>
  );
}
