import { useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '../../components/ContentText';
import { DiscussionCard } from '../../components/dilemma/DiscussionCard';
import { OptionList } from '../../components/dilemma/OptionList';
import { Scene } from '../../components/dilemma/Scene';
import { Divider } from '../../components/Divider';
import { LanguagePicker } from '../../components/LanguagePicker';
import { Overline } from '../../components/Overline';
import { DeltaChips } from '../../components/profile/DeltaChips';
import { Screen } from '../../components/Screen';
import { MAX_PINNED_FONT_SCALE, Text } from '../../components/Text';
import { findOption, type Dilemma } from '../../domain/catalog';
import { localizeField } from '../../domain/localizedText';
import { listOptionDirections } from '../../domain/optionDirections';
import { getI18n, useLocale, resolveHeading } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { OutcomeCard } from '../Result/OutcomeCard';
import { ScreenHeader } from '../shared/ScreenHeader';

/** The player's Dilemma screen, followed by the Result screen of the selected option. */
function PlayerView({ dilemma }: { dilemma: Dilemma }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [optionId, setOptionId] = useState<string>();
  const option = findOption(dilemma, optionId);
  const heading = localizeField(dilemma, 'heading', locale);
  return (
    <>
      <Scene dilemma={dilemma} heading={resolveHeading(t, heading)} />
      <OptionList options={dilemma.options} selectedOptionId={optionId} onSelect={setOptionId} />
      {option && (
        <View style={styles.result}>
          <Divider />
          <Overline label={t('result.yourChoice')} />
          <ContentText value={localizeField(option, 'text', locale)} variant="headline" />
          <DeltaChips deltas={listOptionDirections(option)} />
          <OutcomeCard dilemma={dilemma} chosenOptionId={option.id} />
          <DiscussionCard dilemma={dilemma} />
        </View>
      )}
    </>
  );
}

export function DilemmaPreviewScreen({ route }: ScreenProps<'DilemmaPreview'>) {
  const { title, dilemma } = route.params;
  const { t } = useTranslation();
  const [locale, setLocale] = useState(useLocale());
  const footer = (
    <>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        isCentered
      >
        {t('curator.previewNote')}
      </Text>
      <LanguagePicker value={locale} onChange={setLocale} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={localizeField(title, 'name', locale).text} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <I18nextProvider i18n={getI18n(locale)}>
        <PlayerView dilemma={dilemma} />
      </I18nextProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  result: { gap: spacing.md, marginTop: spacing.sm },
});
