import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { getPoleNames } from '../../components/profile/getPoleNames';
import { HistoryChart } from '../../components/profile/HistoryChart';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { AXES, getPole, type Axis } from '../../domain/axes';
import type { ProfileSnapshot } from '../../domain/profile';
import { formatDate, formatScore, useLocale, useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectDilemma, selectTitle, useAppSelector } from '../../store';
import { DilemmaSummary } from '../shared/DilemmaSummary';

export const HistoryCard = memo(function HistoryCard({
  snapshots,
}: {
  snapshots: ProfileSnapshot[];
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const localizeField = useLocalizeField();
  const navigation = useStackNavigation();
  const [axis, setAxis] = useState<Axis>('pragIdeal');
  const scores = useMemo(() => snapshots.map((item) => item.scores[axis]), [snapshots, axis]);

  // A selection holds only for the history it was made on; a new answer selects the last point.
  const [selection, setSelection] = useState({ index: 0, pointCount: 0 });
  const selectedIndex =
    selection.pointCount === scores.length ? selection.index : scores.length - 1;

  const [first, selected, last] = [snapshots[0], snapshots[selectedIndex], snapshots.at(-1)];
  const dilemma = useAppSelector((state) => selected && selectDilemma(state, selected.dilemmaId));
  const title = useAppSelector((state) => dilemma && selectTitle(state, dilemma.titleId));
  if (!first || !selected || !last || !dilemma || !title) {
    return null;
  }

  const firstDate = formatDate(first.answeredAt, locale);
  const lastDate = formatDate(last.answeredAt, locale);
  const selectedDate = formatDate(selected.answeredAt, locale);
  const selectedScore = formatScore(selected.scores[axis]);
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('profile.history.title')}
      </Text>
      <SegmentedControl
        label={t('profile.history.axisLabel')}
        options={AXES.map((value) => ({
          value,
          label: Object.values(getPoleNames(t, value)).join('\n'),
        }))}
        value={axis}
        onChange={setAxis}
      />
      <HistoryChart
        axis={axis}
        scores={scores}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelection({ index, pointCount: scores.length })}
        startLabel={firstDate}
        endLabel={lastDate}
        summary={t('profile.history.summary', {
          ...getPoleNames(t, axis),
          count: scores.length,
          firstDate,
          firstScore: formatScore(first.scores[axis]),
          lastDate,
          lastScore: formatScore(last.scores[axis]),
        })}
        selectionLabel={[
          localizeField(dilemma, 'heading').text,
          localizeField(title, 'name').text,
          selectedDate,
          selectedScore,
        ]
          .filter(Boolean)
          .join(', ')}
      />
      <Divider />
      <Touchable
        role="button"
        onPress={() => navigation.navigate('Dilemma', { dilemmaId: dilemma.id })}
      >
        <DilemmaSummary
          dilemma={dilemma}
          title={title}
          detail={selectedDate}
          accessory={
            <Text variant="bodyStrong" color={getPole(axis, selected.scores[axis])}>
              {selectedScore}
            </Text>
          }
        />
      </Touchable>
    </Card>
  );
});
