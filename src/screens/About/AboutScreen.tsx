import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Overline } from '../../components/Overline';
import { Emblem } from '../../components/profile/Emblem';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppConfig } from '../../services/PlatformContext';
import { spacing } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';

/** The scores at which the emblem matches the app icon. */
const LOGO_SCORES = { pragIdeal: 40, indColl: 20, truthMercy: 70 };
const SECTIONS = [
  { key: 'purpose', icon: 'drama-masks' },
  { key: 'stored', icon: 'database-outline' },
  { key: 'published', icon: 'incognito' },
  { key: 'credits', icon: 'script-text-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useAppConfig();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.logo}>
        <Emblem scores={LOGO_SCORES} size={96} />
        <Text variant="headline">{t('common.appName')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key}>
          <Overline icon={icon} label={t(`about.sections.${key}.title`)} />
          <Text>{t(`about.sections.${key}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: 'center', marginBottom: spacing.sm } });
