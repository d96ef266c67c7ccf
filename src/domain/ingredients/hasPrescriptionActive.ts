import { classifyAliases, type DetectionInput } from './matching/classifyAliases';

/** Returns true for a prescription retinoid, an antibiotic, dapsone or clascoterone. */
export function hasPrescriptionActive(product: DetectionInput): boolean {
  return classifyAliases(product).counted.some((alias) => alias.isPrescription);
}
