import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dilemma } from '../../domain/catalog';
import type { Bilingual, LocalizedText } from '../../domain/localizedText';
import { useLocalizeField } from '../../i18n';
import { spacing } from '../../theme';
import { ContentText } from '../ContentText';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface SceneProps {
  dilemma: Bilingual<'characterName' | 'setup'> & Pick<Dilemma, 'spoiler' | 'seasonNumber'>;
  heading: LocalizedText;
  /** Omits the scene text, so that a screen reader cannot reach it either. */
  isCovered?: boolean;
}

export function Scene({ dilemma, heading, isCovered }: SceneProps) {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const notes = [
    dilemma.spoiler && t('dilemma.spoilers'),
    dilemma.seasonNumber !== null && t('dilemma.season', { number: dilemma.seasonNumber }),
  ].filter(Boolean);
  return (
    <View style={styles.scene}>
      <View style={styles.metadata}>
        <ContentText
          value={localizeField(dilemma, 'characterName')}
          formatText={(name) => (name ? t('dilemma.youAre', { name }) : t('dilemma.yourScene'))}
          variant="overline"
          color="accent"
          style={styles.shrink}
        />
        <View style={[styles.notes, styles.shrink]}>
          {dilemma.spoiler && <Icon name="eye-outline" size={16} color="textSecondary" />}
          <Text variant="caption" color="textSecondary" style={styles.shrink}>
            {notes.join(' · ')}
          </Text>
        </View>
      </View>
      <ContentText value={heading} role="heading" variant="sceneHeading" />
      {!isCovered && <ContentText value={localizeField(dilemma, 'setup')} variant="scene" />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { gap: spacing.sm },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  notes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
