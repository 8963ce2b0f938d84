import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ContentText } from '../../components/ContentText';
import { Poster } from '../../components/poster/Poster';
import { ProgressSegments } from '../../components/ProgressSegments';
import { Text } from '../../components/Text';
import type { Title } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { selectTitleProgress, useAppSelector } from '../../store';
import { sizes, spacing, typography, useIsCompactLayout, type TextVariant } from '../../theme';

const POSTER_WIDTH_RATIO = 0.31;
const NAME_VARIANTS = ['display', 'headline', 'heading'] as const;
/** The width of an average Literata semibold letter, relative to the font size. */
const LETTER_WIDTH_RATIO = 0.62;
const PREFERRED_LINE_COUNT = 2;

/** Returns the largest variant at which no word of `name` breaks in a column of `columnWidth`. */
function selectNameVariant(name: string, columnWidth: number): TextVariant {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  const lineLength = Math.max(longestWordLength, name.length / PREFERRED_LINE_COUNT);
  const maxFontSize = columnWidth / (lineLength * LETTER_WIDTH_RATIO);
  return NAME_VARIANTS.find((variant) => typography[variant].fontSize <= maxFontSize) ?? 'heading';
}

export function TitleSummary({ title }: { title: Title }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const progress = useAppSelector((state) => selectTitleProgress(state, title.id));
  const name = useLocalizeField()(title, 'name');
  const posterWidth = width * POSTER_WIDTH_RATIO;
  const columnWidth = width - 2 * sizes.screenMargin - (isCompact ? 0 : posterWidth + spacing.lg);
  return (
    <View style={[styles.summary, !isCompact && styles.row]}>
      <Poster title={title} width={posterWidth} />
      <View style={[styles.details, { width: columnWidth }]}>
        <Text variant="overline" color="textSecondary">
          {`${t(`common.titleTypes.${title.type}`)} · ${title.year}`}
        </Text>
        <ContentText
          value={name}
          role="heading"
          variant={selectNameVariant(name.text, columnWidth / fontScale)}
        />
        <View style={styles.progress}>
          <ProgressSegments
            completedCount={progress.answeredCount}
            totalCount={progress.totalCount}
          />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('title.progress', { ...progress })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  details: { gap: 6 },
  progress: { width: 116, marginTop: spacing.xs },
});
