import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { Dilemma, Title } from '../../domain/catalog';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { confirmSpoiler, useAppDispatch } from '../../store';
import { DilemmaLayout } from './DilemmaLayout';

export function SpoilerCover({ dilemma, title }: { dilemma: Dilemma; title: Title }) {
  const { titleId, seasonNumber } = dilemma;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const footer = (
    <ButtonRow>
      <Button
        label={t('dilemma.spoilerCover.leave')}
        variant="secondary"
        onPress={() => navigation.goBack()}
      />
      <Button
        label={t('dilemma.spoilerCover.reveal')}
        onPress={() => dispatch(confirmSpoiler({ titleId, seasonNumber }))}
      />
    </ButtonRow>
  );
  return (
    <DilemmaLayout dilemma={dilemma} title={title} footer={footer} isCovered>
      <Card style={styles.cover}>
        <EmptyState
          icon="eye-off-outline"
          title={t('dilemma.spoilerCover.title')}
          message={
            seasonNumber === null
              ? t(`dilemma.spoilerCover.${title.type}`)
              : t('dilemma.spoilerCover.season', { number: seasonNumber })
          }
        />
      </Card>
    </DilemmaLayout>
  );
}

const styles = StyleSheet.create({ cover: { flexGrow: 1, paddingVertical: 0 } });
