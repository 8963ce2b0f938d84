import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ContentText } from '../../components/ContentText';
import { EmptyState } from '../../components/EmptyState';
import { Overline } from '../../components/Overline';
import { DeltaChips } from '../../components/profile/DeltaChips';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Dilemma, DilemmaOption, Title } from '../../domain/catalog';
import { listOptionDirections } from '../../domain/optionDirections';
import type { AxisDelta } from '../../domain/profile';
import { useLocalizeField } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import {
  selectChosenOption,
  selectDilemma,
  selectTitle,
  selectVote,
  useAppSelector,
} from '../../store';
import { spacing } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnavailableScreen } from '../shared/UnavailableScreen';
import { useDilemmaHeading } from '../shared/useDilemmaHeading';
import { useShareLinkAction } from '../shared/useShareLinkAction';
import { ResultActions } from './ResultActions';
import { ResultDetails } from './ResultDetails';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { dilemmaId, confirmation } = route.params;
  const { t } = useTranslation();
  const dilemma = useAppSelector((state) => selectDilemma(state, dilemmaId));
  const title = useAppSelector((state) => dilemma && selectTitle(state, dilemma.titleId));
  const option = useAppSelector((state) => selectChosenOption(state, dilemmaId));
  if (!dilemma || !title) {
    return <UnavailableScreen heading={t('result.unavailable')} isRetired />;
  }
  // The answer can be removed or changed while this screen is in the stack.
  if (!option) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon="drama-masks"
          title={t('dilemma.removal.done')}
          action={{
            label: t('stats.browser.openDilemma'),
            onPress: () => navigation.replace('Dilemma', { dilemmaId }),
          }}
        />
      </Screen>
    );
  }
  return (
    <ResultContent
      dilemma={dilemma}
      title={title}
      option={option}
      confirmedDeltas={confirmation?.optionId === option.id ? confirmation.deltas : undefined}
    />
  );
}

function AnnouncedDeltaChips({ deltas }: { deltas: AxisDelta[] }) {
  const { t } = useTranslation();
  const directions = deltas.map(({ pole }) => t(`common.towardPole.${pole}`));
  useAnnouncement(`${t('result.saved')} ${directions.join(', ')}`);
  return <DeltaChips deltas={deltas} />;
}

interface ResultContentProps {
  dilemma: Dilemma;
  title: Title;
  option: DilemmaOption;
  confirmedDeltas: AxisDelta[] | undefined;
}

function ResultContent({ dilemma, title, option, confirmedDeltas }: ResultContentProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const localizeField = useLocalizeField();
  const heading = useDilemmaHeading(dilemma);
  const shareAction = useShareLinkAction(title, { kind: 'dilemma', id: dilemma.id });
  const isRejected = useAppSelector(
    (state) => selectVote(state, dilemma.id)?.syncState === 'failed',
  );
  return (
    <Screen
      header={<ScreenHeader title={heading.text} action={shareAction} />}
      footer={<ResultActions dilemmaId={dilemma.id} title={title} />}
    >
      {isRejected && (
        <Banner
          icon="alert-circle-outline"
          iconColor="error"
          message={t('result.rejected')}
          action={{
            label: t('result.review'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
          }}
        />
      )}
      <View style={styles.choice}>
        <Overline label={t('result.yourChoice')} />
        <ContentText value={localizeField(option, 'text')} variant="headline" />
        {confirmedDeltas ? (
          <AnnouncedDeltaChips deltas={confirmedDeltas} />
        ) : (
          <DeltaChips deltas={listOptionDirections(option)} />
        )}
      </View>
      <ResultDetails dilemma={dilemma} chosenOptionId={option.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ choice: { gap: 10, marginBottom: spacing.xs } });
