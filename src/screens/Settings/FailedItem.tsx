import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Text } from '../../components/Text';
import { describeErrorCode } from '../../i18n';
import {
  discardOutboxItem,
  retryOutboxItem,
  selectDilemma,
  selectTitle,
  useAppSelector,
  type OutboxItem,
} from '../../store';
import { spacing } from '../../theme';
import { DilemmaSummary } from '../shared/DilemmaSummary';
import { useThunk } from '../shared/useThunk';

/** A change that the server refused, with the reason and the two ways to resolve it. */
export function FailedItem({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const dilemma = useAppSelector((state) => selectDilemma(state, item.id));
  const title = useAppSelector((state) => dilemma && selectTitle(state, dilemma.titleId));
  const [retryItem] = useThunk(retryOutboxItem);
  const [discardItem] = useThunk(discardOutboxItem);
  return (
    <View style={styles.item}>
      {dilemma && title ? (
        <DilemmaSummary dilemma={dilemma} title={title} accessory={false} />
      ) : (
        <Text variant="bodyStrong">
          {t(
            item.kind === 'demographics' ? 'settings.demographics' : 'settings.sync.unknownDilemma',
          )}
        </Text>
      )}
      <ErrorMessage message={describeErrorCode(t, item.failureCode)} />
      <ButtonRow>
        <Button
          label={t('settings.sync.discard')}
          variant="secondary"
          onPress={() => discardItem(item.id)}
        />
        <Button label={t('common.retry')} variant="secondary" onPress={() => retryItem(item.id)} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.md, padding: spacing.lg } });
