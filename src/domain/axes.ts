export const AXES = ['pragIdeal', 'indColl', 'truthMercy'] as const;
export type Axis = (typeof AXES)[number];

export const AXIS_POLES = {
  pragIdeal: { negative: 'pragmatism', positive: 'idealism' },
  indColl: { negative: 'individual', positive: 'collective' },
  truthMercy: { negative: 'truth', positive: 'mercy' },
} as const;
export type Pole = (typeof AXIS_POLES)[Axis]['negative' | 'positive'];

export type AxisValues = Record<Axis, number>;

export interface AxisWeights {
  wPragIdeal: number;
  wIndColl: number;
  wTruthMercy: number;
}

const WEIGHT_FIELDS = {
  pragIdeal: 'wPragIdeal',
  indColl: 'wIndColl',
  truthMercy: 'wTruthMercy',
} as const;

export function getWeight(option: AxisWeights, axis: Axis): number {
  return option[WEIGHT_FIELDS[axis]];
}

/** Returns the pole that the sign of `value` selects. Zero counts as positive. */
export function getPole(axis: Axis, value: number): Pole {
  return value < 0 ? AXIS_POLES[axis].negative : AXIS_POLES[axis].positive;
}

export function mapAxes(getValue: (axis: Axis) => number): AxisValues {
  return {
    pragIdeal: getValue('pragIdeal'),
    indColl: getValue('indColl'),
    truthMercy: getValue('truthMercy'),
  };
}
