import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '../../components/Card';
import { ContentText } from '../../components/ContentText';
import { Icon } from '../../components/Icon';
import { Marker } from '../../components/Marker';
import { Text } from '../../components/Text';
import type { Dilemma } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectChosenOption, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { useDilemmaHeading } from '../shared/useDilemmaHeading';

export function DilemmaRow({ dilemma, index }: { dilemma: Dilemma; index: number }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const heading = useDilemmaHeading(dilemma);
  const name = useLocalizeField()(dilemma, 'characterName').text;
  const isAnswered = useAppSelector((state) => selectChosenOption(state, dilemma.id) !== undefined);
  const details = [
    dilemma.seasonNumber !== null && t('dilemma.season', { number: dilemma.seasonNumber }),
    name !== '' && t('title.asCharacter', { name }),
    isAnswered && t('title.answered'),
  ].filter(Boolean);
  return (
    <TouchableCard
      role="button"
      onPress={() => navigation.navigate('Dilemma', { dilemmaId: dilemma.id })}
      style={styles.row}
    >
      <Marker label={String(index + 1)} isChecked={isAnswered} />
      <View style={styles.text}>
        <ContentText value={heading} variant="bodyStrong" />
        {details.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 66, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
});
