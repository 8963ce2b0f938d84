import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { LanguagePicker } from '../../components/LanguagePicker';
import { LargeTitle } from '../../components/LargeTitle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import {
  selectIsCurator,
  selectLocale,
  selectThemePreference,
  setLocale,
  setThemePreference,
  THEME_PREFERENCES,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const locale = useAppSelector(selectLocale);
  const themePreference = useAppSelector(selectThemePreference);
  const isCurator = useAppSelector(selectIsCurator);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen scrollRef={scrollRef} collapsedTitle={t('common.tabs.Settings')}>
      <LargeTitle title={t('common.tabs.Settings')} />
      <Section title={t('settings.language')}>
        <LanguagePicker value={locale} onChange={(value) => dispatch(setLocale(value))} />
      </Section>
      <Section title={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={themePreference}
          onChange={(value) => dispatch(setThemePreference(value))}
          size="regular"
        />
      </Section>
      <AccountSection />
      <SyncSection />
      <DataSection />
      <Section title={t('common.appName')}>
        <ListGroup>
          {isCurator && (
            <ListRow
              icon="movie-edit-outline"
              label={t('settings.editor')}
              onPress={() => navigation.navigate('CuratorCatalog')}
            />
          )}
          <ListRow
            icon="information-outline"
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
