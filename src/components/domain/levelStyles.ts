import type { IconName } from '@/components/base/Icon';
import type { InteractionLevel } from '@/domain/interactions/interactionRule';

/** A level is also the name of its tone and of its text colour. */
export const LEVEL_STYLES: Record<InteractionLevel, { label: string; icon: IconName }> = {
  avoid: { label: 'Avoid', icon: 'alert-circle' },
  caution: { label: 'Caution', icon: 'warning' },
  synergy: { label: 'Synergy', icon: 'sparkles' },
  safe: { label: 'Safe', icon: 'shield-checkmark' },
};
