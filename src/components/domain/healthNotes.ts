export const PREGNANCY_NOTE =
  'Pregnant, trying or breastfeeding? Ask a clinician before using this.';
