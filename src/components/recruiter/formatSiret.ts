import { NARROW_NO_BREAK_SPACE } from '../../i18n';

/** Groups the 14 digits of `siret` as company documents print them: 3, 3, 3 and 5. */
export function formatSiret(siret: string): string {
  return siret.replace(
    /^(\d{3})(\d{3})(\d{3})(\d{5})$/,
    ['$1', '$2', '$3', '$4'].join(NARROW_NO_BREAK_SPACE),
  );
}
