import type { Method } from '../domain/vocabulary';
import type { IconName } from '../ui/Icon';

export const METHOD_ICONS: Record<Method, IconName> = {
  hand_drip: 'kettle',
  v60: 'dripper',
  french_press: 'plunger',
  espresso: 'portafilter',
  aeropress: 'piston',
  moka: 'stovetop',
  cold_brew: 'glass',
  other: 'cup',
};
