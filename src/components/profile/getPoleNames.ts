import type { TFunction } from 'i18next';

import { AXIS_POLES, type Axis } from '../../domain/axes';

export function getPoleNames(t: TFunction, axis: Axis) {
  const { negative, positive } = AXIS_POLES[axis];
  return { negative: t(`common.poles.${negative}`), positive: t(`common.poles.${positive}`) };
}
