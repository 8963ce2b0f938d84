import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { AxisBar } from '../../components/profile/AxisBar';
import { Text } from '../../components/Text';
import { AXIS_POLES, getWeight, type Axis } from '../../domain/axes';
import { getMaxWeightSum } from '../../domain/profile';
import { formatScore } from '../../i18n';
import type { CountedAnswer } from '../../store';

interface AxisExplanationProps {
  axis: Axis;
  score: number;
  answers: readonly CountedAnswer[];
}

export function AxisExplanation({ axis, score, answers }: AxisExplanationProps) {
  const { t } = useTranslation();
  const weightSum = answers.reduce((sum, { option }) => sum + getWeight(option, axis), 0);
  return (
    <Card>
      <AxisBar axis={axis} score={score} />
      {[AXIS_POLES[axis].negative, AXIS_POLES[axis].positive].map((pole) => (
        <View key={pole}>
          <Text role="heading" variant="subheading" color={pole}>
            {t(`common.poles.${pole}`)}
          </Text>
          <Text>{t(`axis.poles.${pole}`)}</Text>
        </View>
      ))}
      <Divider />
      <Text variant="label" color="textSecondary">
        {t('axis.neutrality')}{' '}
        {t('axis.calculation', {
          netWeight: formatScore(weightSum),
          maxWeight: getMaxWeightSum(answers.length),
          score: formatScore(score),
        })}
        {answers.length === 1 && ` ${t('axis.firstAnswer')}`}
      </Text>
    </Card>
  );
}
