import { StyleSheet } from 'react-native';

import { TouchableCard } from '../../components/Card';
import { ContentText } from '../../components/ContentText';
import { LEFT_TO_RIGHT } from '../../components/Gradient';
import { PosterRow } from '../../components/poster/PosterRow';
import { PosterTint } from '../../components/poster/PosterTint';
import { Text } from '../../components/Text';
import type { Title } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import { spacing } from '../../theme';

interface ResumeCardProps {
  title: Title;
  overline: string;
  caption: string;
  onPress: () => void;
}

export function ResumeCard({ title, overline, caption, onPress }: ResumeCardProps) {
  const localizeField = useLocalizeField();
  return (
    <TouchableCard role="button" onPress={onPress} style={styles.card}>
      <PosterTint thumbhash={title.posterThumbhash} fadeColor="surface" direction={LEFT_TO_RIGHT} />
      <PosterRow title={title} posterWidth={48}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <ContentText value={localizeField(title, 'name')} variant="subheading" />
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </PosterRow>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', marginVertical: spacing.xs, padding: spacing.md },
});
