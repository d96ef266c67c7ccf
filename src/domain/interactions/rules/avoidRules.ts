import { defineRules } from '../interactionRule';

export const AVOID_RULES = defineRules('avoid', [
  {
    a: 'retinoid',
    b: 'aha',
    evidence: 'practice',
    note: 'Both make skin shed faster. Layered, they often sting and peel.',
    advice: 'Alternate nights, or split AM/PM and wear sunscreen after the acid.',
  },
  {
    a: 'retinoid',
    b: 'benzoyl_peroxide',
    evidence: 'label',
    note: 'Benzoyl peroxide can break down tretinoin, and probably retinol too. The pair is also more irritating.',
    advice: 'Keep benzoyl peroxide for the morning and the retinoid for the night.',
  },
  {
    a: 'benzoyl_peroxide',
    b: 'hydroquinone',
    evidence: 'practice',
    note: 'Where these two meet, skin can darken for a while.',
    advice: 'Use one in the morning and one at night, and wash between them.',
  },
  {
    a: 'hydrogen_peroxide',
    b: 'hydroquinone',
    evidence: 'practice',
    note: 'Where these two meet, skin can darken for a while.',
    advice: 'Don’t put both on the same patch of skin in one routine.',
  },
  {
    a: 'benzoyl_peroxide',
    b: 'dapsone',
    evidence: 'label',
    note: 'Layered, they can tint skin yellow or orange. The tint goes away.',
    advice:
      'Wash off the first before you apply the second, and ask your prescriber when to use each.',
  },
  {
    a: 'benzoyl_peroxide',
    b: 'sulfacetamide',
    evidence: 'label',
    note: 'Layered, they can tint skin and facial hair yellow or orange. The tint goes away.',
    advice: 'Give each its own time of day, and wash between them.',
  },
  {
    a: 'clindamycin',
    b: 'erythromycin',
    evidence: 'label',
    note: 'In lab tests, each of these antibiotics makes the other less effective.',
    advice: 'Check with your prescriber whether you need both.',
  },
]);
