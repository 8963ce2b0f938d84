import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bilingual } from '../../domain/localizedText';
import { getOptionLetter, useLocale, useLocalizeField } from '../../i18n';
import { applyOpacity, createThemedStyles, spacing, useIsCompactLayout } from '../../theme';
import { TouchableCard } from '../Card';
import { ContentText } from '../ContentText';
import { Marker } from '../Marker';
import { Text } from '../Text';

interface OptionListProps {
  options: readonly (Bilingual<'text'> & { id: string })[];
  selectedOptionId: string | undefined;
  onSelect: (optionId: string) => void;
  isReadOnly?: boolean;
}

export function OptionList({ options, selectedOptionId, onSelect, isReadOnly }: OptionListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const locale = useLocale();
  const localizeField = useLocalizeField();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {t('dilemma.question')}
      </Text>
      <View role="radiogroup" aria-label={t('dilemma.question')} style={styles.options}>
        {options.map((option, index) => {
          const isSelected = option.id === selectedOptionId;
          const text = localizeField(option, 'text');
          return (
            <TouchableCard
              key={option.id}
              role="radio"
              aria-label={text.text}
              aria-checked={isSelected}
              disabled={isReadOnly}
              onPress={() => onSelect(option.id)}
              style={[styles.option, !isCompact && styles.row, isSelected && styles.selected]}
            >
              <Marker label={getOptionLetter(index, locale)} isChecked={isSelected} />
              <ContentText
                value={text}
                color={isReadOnly && !isSelected ? 'textSecondary' : 'text'}
                style={!isCompact && styles.text}
              />
            </TouchableCard>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  options: { gap: 10 },
  option: { paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.12) },
  text: { flex: 1 },
}));
