import { AVOID_RULES } from './rules/avoidRules';
import { CAUTION_RULES } from './rules/cautionRules';
import { SAFE_RULES } from './rules/safeRules';
import { SYNERGY_RULES } from './rules/synergyRules';

export const WARNING_RULES = [...AVOID_RULES, ...CAUTION_RULES];

/** In the order of the report's sections. Findings keep this order. */
export const INTERACTION_RULES = [...WARNING_RULES, ...SYNERGY_RULES, ...SAFE_RULES];
