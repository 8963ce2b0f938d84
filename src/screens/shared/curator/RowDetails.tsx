import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { ContentRow } from '../../../domain/curator/catalogRows';
import { isStored } from '../../../domain/curator/content';
import { useLocale } from '../../../i18n';
import { spacing } from '../../../theme';
import { describeMissingFields } from './describeMissingFields';
import { StatusBadges } from './StatusBadges';

interface RowDetailsProps extends ContentRow {
  /** Shown before the vote count. Empty items are omitted. */
  facts: (string | number | null)[];
}

/** The status of a listed title or dilemma, with its votes or what it lacks for publishing. */
export function RowDetails({ content, hasUnsavedText, facts }: RowDetailsProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { voteCount, missingFields } = content;
  const status = isStored(content) ? content.status : undefined;
  const summary = [
    ...facts,
    content.status !== 'draft' && t('curator.voteCount', { count: voteCount }),
    status === 'draft' && missingFields.length === 0 && t('curator.complete'),
  ];
  return (
    <View style={styles.details}>
      <View style={styles.line}>
        <StatusBadges status={status} hasUnsavedText={hasUnsavedText} />
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {summary.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {missingFields.length > 0 && (
        <Text variant="caption" color="accent">
          {t('curator.needs', { fields: describeMissingFields(t, locale, missingFields) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, marginTop: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  summary: { flexShrink: 1 },
});
