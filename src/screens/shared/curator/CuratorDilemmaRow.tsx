import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ContentRow } from '../../../domain/curator/catalogRows';
import type { CuratorDilemma } from '../../../domain/curator/content';
import { useLocalizeField } from '../../../i18n';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { spacing } from '../../../theme';
import { RowDetails } from './RowDetails';

export const CuratorDilemmaRow = memo(function CuratorDilemmaRow(row: ContentRow<CuratorDilemma>) {
  const { id: dilemmaId, titleId } = row.content;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const localizeField = useLocalizeField();
  const heading = localizeField(row.content, 'heading').text;
  return (
    <TouchableCard
      role="button"
      onPress={() => navigation.navigate('DilemmaEditor', { titleId, dilemmaId })}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant={heading ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {heading || localizeField(row.content, 'setup').text || t('curator.dilemmas.new')}
        </Text>
        <RowDetails {...row} facts={[localizeField(row.content, 'characterName').text]} />
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
