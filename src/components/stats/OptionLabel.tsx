import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DilemmaOption } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { spacing, useIsCompactLayout } from '../../theme';
import { Badge } from '../Badge';
import { ContentText } from '../ContentText';

export function OptionLabel({ option, isChosen }: { option: DilemmaOption; isChosen: boolean }) {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.label, isCompact ? styles.column : styles.row]}>
      <ContentText
        value={localizeField(option, 'text')}
        variant="label"
        style={!isCompact && styles.text}
      />
      {isChosen && <Badge label={t('stats.you')} color="accent" isFilled />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { gap: spacing.sm },
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  column: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
