import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '../../components/profile/Emblem';
import { getProfileName } from '../../components/profile/getProfileName';
import { ProgressSegments } from '../../components/ProgressSegments';
import { Text } from '../../components/Text';
import { listLeanings, STABLE_ANSWER_COUNT, UNLOCK_ANSWER_COUNT } from '../../domain/archetypes';
import type { AxisValues } from '../../domain/axes';
import type { Profile } from '../../domain/profile';
import { spacing, useIsCompactLayout, useIsNarrowLayout } from '../../theme';

function describeLeanings(t: TFunction, scores: AxisValues): string {
  const clauses = listLeanings(scores).map((pole) => t(`profile.leanings.${pole}`));
  const last = clauses.pop();
  if (last === undefined) {
    return t('profile.summaries.none');
  }
  return clauses.length === 0
    ? t('profile.summaries.single', { last })
    : t('profile.summaries.several', { others: clauses.join(', '), last });
}

export function ArchetypeSummary({ profile: { scores, answerCount } }: { profile: Profile }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const emblemSize = useIsNarrowLayout() ? 80 : 108;
  const isUnlocked = answerCount >= UNLOCK_ANSWER_COUNT;
  const isEarlyReading = isUnlocked && answerCount < STABLE_ANSWER_COUNT;
  return (
    <View>
      <Text variant="overline" color="textSecondary">
        {t('profile.answerCount', { count: answerCount })}
        {isEarlyReading && ` · ${t('profile.earlyReading')}`}
      </Text>
      <View style={!isCompact && styles.row}>
        <View style={[styles.text, !isCompact && styles.fill]}>
          <Text role="heading" variant="displayItalic">
            {getProfileName(t, { scores, answerCount })}
          </Text>
          {!isUnlocked && (
            <ProgressSegments completedCount={answerCount} totalCount={UNLOCK_ANSWER_COUNT} />
          )}
          <Text color="textSecondary">
            {isUnlocked
              ? describeLeanings(t, scores)
              : t('profile.answersToUnlock', { count: UNLOCK_ANSWER_COUNT - answerCount })}
          </Text>
        </View>
        <Emblem scores={scores} size={emblemSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { gap: spacing.sm, paddingVertical: spacing.xs },
  fill: { flex: 1 },
});
