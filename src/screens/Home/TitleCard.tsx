import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '../../components/ContentText';
import { Poster } from '../../components/poster/Poster';
import { ProgressSegments } from '../../components/ProgressSegments';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Title } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectTitleProgress, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { COLUMN_GAP } from './useGridLayout';

interface TitleCardProps {
  title: Title;
  posterWidth: number;
}

export const TitleCard = memo(function TitleCard({ title, posterWidth }: TitleCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const progress = useAppSelector((state) => selectTitleProgress(state, title.id));
  const name = useLocalizeField()(title, 'name');
  const type = t(`common.titleTypes.${title.type}`);
  return (
    <Touchable
      role="button"
      aria-label={`${name.text}, ${title.year}, ${type}, ${t('title.progress', { ...progress })}`}
      onPress={() => navigation.navigate('Title', { titleId: title.id })}
      style={styles.card}
    >
      <Poster title={title} width={posterWidth} />
      <ProgressSegments completedCount={progress.answeredCount} totalCount={progress.totalCount} />
      <View>
        <ContentText
          value={name}
          variant="captionStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        />
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {`${title.year} · ${type}`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${progress.answeredCount}/${progress.totalCount}`}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, marginHorizontal: COLUMN_GAP / 2, marginBottom: spacing.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
