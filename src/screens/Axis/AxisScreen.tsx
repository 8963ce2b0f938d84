import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '../../components/ContentText';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { getPoleNames } from '../../components/profile/getPoleNames';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { listContributions } from '../../domain/answerSummaries';
import { getPole, getWeight } from '../../domain/axes';
import { formatScore, useLocalizeField } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectCountedAnswers, selectProfile, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { DilemmaCard } from '../shared/DilemmaCard';
import { ScreenHeader } from '../shared/ScreenHeader';
import { AxisExplanation } from './AxisExplanation';

const DIRECTIONS = [-1, 1] as const;

export function AxisScreen({ route }: ScreenProps<'Axis'>) {
  const { axis } = route.params;
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const answers = useAppSelector(selectCountedAnswers);
  const score = useAppSelector(selectProfile).scores[axis];
  const [direction, setDirection] = useState<-1 | 1>(score < 0 ? -1 : 1);
  const contributions = useMemo(
    () => listContributions(answers, axis, direction),
    [answers, axis, direction],
  );
  return (
    <Screen
      header={<ScreenHeader title={t('axis.title', getPoleNames(t, axis))} />}
      isScrollable={false}
    >
      <List
        data={contributions}
        keyExtractor={({ dilemma }) => dilemma.id}
        ListHeaderComponent={
          <View style={styles.header}>
            <AxisExplanation axis={axis} score={score} answers={answers} />
            <Text role="heading" variant="heading" style={styles.listHeading}>
              {t('axis.poleLabel')}
            </Text>
            <SegmentedControl
              label={t('axis.poleLabel')}
              options={DIRECTIONS.map((value) => ({
                value,
                label: t(`common.towardPole.${getPole(axis, value)}`),
              }))}
              value={direction}
              onChange={setDirection}
            />
          </View>
        }
        ListEmptyComponent={<Notice icon="information-outline" message={t('axis.noAnswers')} />}
        renderItem={({ item: { dilemma, title, option } }) => (
          <DilemmaCard
            dilemma={dilemma}
            title={title}
            accessory={
              <Text variant="bodyStrong" color={getPole(axis, direction)}>
                {formatScore(getWeight(option, axis))}
              </Text>
            }
          >
            <ContentText value={localizeField(option, 'text')} variant="prose" />
          </DilemmaCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.xs },
  listHeading: { marginTop: spacing.sm },
});
