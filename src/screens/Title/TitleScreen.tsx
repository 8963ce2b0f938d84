import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '../../components/ContentText';
import { TOP_TO_BOTTOM } from '../../components/Gradient';
import { PosterTint } from '../../components/poster/PosterTint';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Dilemma, Title } from '../../domain/catalog';
import { useLocalizeField } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectTitle, selectTitleDilemmas, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnavailableScreen } from '../shared/UnavailableScreen';
import { useShareLinkAction } from '../shared/useShareLinkAction';
import { DilemmaRow } from './DilemmaRow';
import { TitleActions } from './TitleActions';
import { TitleSummary } from './TitleSummary';

export function TitleScreen({ route: { params } }: ScreenProps<'Title'>) {
  const { t } = useTranslation();
  const title = useAppSelector((state) => selectTitle(state, params.titleId));
  const dilemmas = useAppSelector((state) => selectTitleDilemmas(state, params.titleId));
  if (!title || dilemmas.length === 0) {
    return (
      <UnavailableScreen heading={t('title.unavailable.title')} isRetired={title !== undefined} />
    );
  }
  return <TitleContent title={title} dilemmas={dilemmas} />;
}

function TitleContent({ title, dilemmas }: { title: Title; dilemmas: Dilemma[] }) {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const shareAction = useShareLinkAction(title, { kind: 'title', id: title.id });
  return (
    <Screen
      backdrop={
        <PosterTint
          thumbhash={title.posterThumbhash}
          fadeColor="background"
          direction={TOP_TO_BOTTOM}
          style={styles.backdrop}
        />
      }
      header={<ScreenHeader action={shareAction} />}
      footer={<TitleActions titleId={title.id} />}
    >
      <TitleSummary title={title} />
      <ContentText value={localizeField(title, 'synopsis')} color="textSecondary" />
      <View style={styles.dilemmas}>
        <Text role="heading" variant="heading">
          {t('title.dilemmas')}
        </Text>
        {dilemmas.map((dilemma, index) => (
          <DilemmaRow key={dilemma.id} dilemma={dilemma} index={index} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { height: 360 },
  dilemmas: { gap: spacing.sm, marginTop: spacing.sm },
});
