import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '../../components/ContentText';
import { Glow } from '../../components/Glow';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { DeltaChips } from '../../components/profile/DeltaChips';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listOptionDirections } from '../../domain/optionDirections';
import { useLocalizeField } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { selectConcept, useAppSelector } from '../../store';
import { selectConceptDilemmas } from '../../store/catalog/conceptSelectors';
import { spacing } from '../../theme';
import { DilemmaCard } from '../shared/DilemmaCard';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnavailableScreen } from '../shared/UnavailableScreen';

export function ConceptScreen({ navigation, route }: ScreenProps<'Concept'>) {
  const { conceptId } = route.params;
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const concept = useAppSelector((state) => selectConcept(state, conceptId));
  const { answered, unanswered } = useAppSelector((state) =>
    selectConceptDilemmas(state, conceptId),
  );
  if (!concept) {
    return <UnavailableScreen heading={t('concepts.unavailable')} isRetired />;
  }
  const header = (
    <ScreenHeader
      action={{
        icon: 'lightbulb-multiple-outline',
        label: t('concepts.showAll'),
        onPress: () => navigation.popTo('Concepts'),
      }}
    />
  );
  return (
    <Screen
      header={header}
      backdrop={<Glow color="accent" diameter={440} style={styles.glow} />}
      isScrollable={false}
    >
      <List
        data={[...answered, ...unanswered]}
        keyExtractor={({ dilemma }) => dilemma.id}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <ContentText value={localizeField(concept, 'name')} role="heading" variant="headline" />
            <ContentText value={localizeField(concept, 'explanation')} variant="prose" />
          </View>
        }
        ListEmptyComponent={
          <Notice icon="information-outline" message={t('concepts.noDilemmas')} />
        }
        renderItem={({ item: { dilemma, title }, index }) => {
          const option = answered[index]?.option;
          return (
            <>
              {(index === 0 || index === answered.length) && (
                <Text role="heading" variant="heading" style={styles.sectionHeading}>
                  {t(option ? 'concepts.yourChoices' : 'concepts.unanswered')}
                </Text>
              )}
              <DilemmaCard dilemma={dilemma} title={title}>
                {option && (
                  <>
                    <ContentText value={localizeField(option, 'text')} variant="prose" />
                    <DeltaChips deltas={listOptionDirections(option)} />
                  </>
                )}
              </DilemmaCard>
            </>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { top: -220, left: -140 },
  introduction: { gap: spacing.sm },
  sectionHeading: { marginTop: spacing.xxl },
});
