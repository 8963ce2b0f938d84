import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glow } from '../../components/Glow';
import { AxisBar } from '../../components/profile/AxisBar';
import { Emblem } from '../../components/profile/Emblem';
import { getProfileName } from '../../components/profile/getProfileName';
import { Text } from '../../components/Text';
import { listLeanings, UNLOCK_ANSWER_COUNT } from '../../domain/archetypes';
import { AXES } from '../../domain/axes';
import { selectCountedAnswers, selectProfile, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ShareImageScreen } from '../shared/ShareImageScreen';

export function ShareProfileScreen() {
  const { t } = useTranslation();
  const { scores, answerCount } = useAppSelector(selectProfile);
  const answers = useAppSelector(selectCountedAnswers);
  const titleCount = new Set(answers.map(({ title }) => title.id)).size;
  const hasArchetype = answerCount >= UNLOCK_ANSWER_COUNT;
  return (
    <ShareImageScreen title={t('profile.share.title')}>
      <Glow color={listLeanings(scores)[0] ?? 'accent'} diameter={520} style={styles.glow} />
      <View style={styles.image}>
        <Text variant="overline" color="accent">
          {t('common.appName')}
        </Text>
        <Emblem scores={scores} size={236} />
        <View>
          <Text variant="overline" color="textSecondary" isCentered>
            {t(hasArchetype ? 'profile.share.intro' : 'profile.share.introForming')}
          </Text>
          <Text variant="displayItalic" isCentered style={styles.archetype}>
            {getProfileName(t, { scores, answerCount })}
          </Text>
        </View>
        <View style={styles.bars}>
          {AXES.map((axis) => (
            <AxisBar key={axis} axis={axis} score={scores[axis]} isAnimated={false} />
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {`${t('profile.share.choiceCount', { count: answerCount })} · ${t('profile.share.titleCount', { count: titleCount })}`}
        </Text>
      </View>
    </ShareImageScreen>
  );
}

const styles = StyleSheet.create({
  glow: { top: -80, left: -80 },
  image: { flex: 1, alignItems: 'center', justifyContent: 'space-between', padding: spacing.xxxl },
  archetype: { fontSize: 40, lineHeight: 54 },
  bars: { alignSelf: 'stretch', gap: spacing.sm },
});
