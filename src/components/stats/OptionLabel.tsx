import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DilemmaOption } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { ContentText } from '../ContentText';

export function OptionLabel({ option, isChosen }: { option: DilemmaOption; isChosen: boolean }) {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  return (
    <View style={styles.row}>
      <ContentText value={localizeField(option, 'text')} variant="label" style={styles.text} />
      {isChosen && <Badge label={t('stats.you')} color="accent" isFilled />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  text: { flex: 1 },
});
