import type { ActiveKey } from '../activeKey';
import type { AliasGroup } from './aliasGroup';

function defineMedicine(keys: ActiveKey[], names: string): AliasGroup {
  return { keys, kind: 'medicine', names };
}

function definePrescription(keys: ActiveKey[], names: string): AliasGroup {
  return { ...defineMedicine(keys, names), isPrescription: true };
}

export const MEDICINE_ALIASES: AliasGroup[] = [
  definePrescription(
    ['retinoid'],
    `tretinoin, tretinoine, tretinoina, tret, retinoic acid, isotretinoin, tazarotene, trifarotene,
    retin-a, renova, atralin, altreno, avita, stieva-a, tazorac, arazlo, fabior, avage, zorac,
    aklief, isotrex, ácido retinoico, acide rétinoïque, retacnyl, ketrel, effederm, retirides`,
  ),
  defineMedicine(['retinoid'], 'a313'),
  defineMedicine(['retinoid', 'adapalene'], 'adapalene, adapalen, adapaleno, differin, adaferin'),
  defineMedicine(
    ['benzoyl_peroxide'],
    `benzoyl peroxide, dibenzoyl peroxide, benzoylperoxid, benzoylperoxide,
    peroxyde de benzoyle,
    peróxido de benzoilo, peróxido de benzoíla, perossido di benzoile,
    nadtlenek benzoilu, cutacnyl, benzaknen, benzac, acnecide, brevoxyl, epsolay`,
  ),
  defineMedicine(
    ['hydroquinone'],
    `hydroquinone, hydrochinon, hidroquinona, 1 4-benzenediol, eldoquin, eldopaque, lustra, epiquin,
    melquin, nu-derm clear`,
  ),
  defineMedicine(['aha'], 'amlactin, lac-hydrin'),
  defineMedicine(['bha'], 'stridex'),
  defineMedicine(['azelaic_acid'], 'finacea, azelex, skinoren'),
  defineMedicine(['hydrogen_peroxide'], 'crystacide'),
  definePrescription(['dapsone'], 'dapsone, aczone'),
  definePrescription(['sulfacetamide'], 'sulfacetamide, sulphacetamide, klaron, ovace'),
  definePrescription(
    ['clindamycin'],
    'clindamycin, clindamycine, clindamicina, cleocin, clindagel, dalacin, evoclin, zindaclin',
  ),
  definePrescription(
    ['erythromycin'],
    'erythromycin, erythromycine, eritromicina, erygel, akne-mycin, aknemycin, zineryt',
  ),
  definePrescription(['clascoterone'], 'clascoterone, winlevi'),

  defineMedicine(['retinoid', 'adapalene', 'benzoyl_peroxide'], 'epiduo, tactupump'),
  definePrescription(['retinoid', 'adapalene', 'benzoyl_peroxide', 'clindamycin'], 'cabtreo'),
  definePrescription(['retinoid', 'benzoyl_peroxide'], 'twyneo'),
  definePrescription(['retinoid', 'clindamycin'], 'ziana, veltin, treclin'),
  definePrescription(['benzoyl_peroxide', 'clindamycin'], 'duac, benzaclin, acanya, onexton'),
  definePrescription(['benzoyl_peroxide', 'erythromycin'], 'benzamycin'),
  definePrescription(['retinoid', 'hydroquinone'], 'tri-luma, triluma'),
  definePrescription(['sulfacetamide', 'sulfur'], 'plexion, avar, sumadan'),
  defineMedicine(['sulfur', 'resorcinol'], 'acnomel'),
];
