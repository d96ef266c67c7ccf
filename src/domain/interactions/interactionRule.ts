import type { ActiveKey } from '../ingredients/activeKey';

export type InteractionLevel = 'avoid' | 'caution' | 'safe' | 'synergy';

/** What supports the note: a drug label or regulator, a published study, or common practice. */
export type Evidence = 'label' | 'study' | 'practice';

/** Applies when one product holds `a` and another product in the same routine holds `b`. */
export interface InteractionRule {
  id: string;
  a: ActiveKey;
  b: ActiveKey;
  level: InteractionLevel;
  note: string;
  advice: string;
  evidence: Evidence;
}

/** Adds `level` and an id such as "retinoid+aha" to each of `definitions`. */
export function defineRules(
  level: InteractionLevel,
  definitions: Omit<InteractionRule, 'id' | 'level'>[],
): InteractionRule[] {
  return definitions.map((rule) => ({ ...rule, id: `${rule.a}+${rule.b}`, level }));
}
