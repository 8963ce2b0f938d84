import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { refreshAccount, selectIsOnline, selectQueueStatus, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { useCountdown } from '../shared/useCountdown';
import { useThunk } from '../shared/useThunk';
import { FailedItem } from './FailedItem';

function RetryCountdownRow({ label, nextAttemptAt }: { label: string; nextAttemptAt: string }) {
  const { t } = useTranslation();
  const seconds = useCountdown(Date.parse(nextAttemptAt));
  return (
    <ListRow
      icon="cloud-clock-outline"
      label={label}
      description={t('settings.sync.nextRetry', { seconds })}
    />
  );
}

function QueueStatusRow() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { pendingCount, failedItems, nextAttemptAt } = useAppSelector(selectQueueStatus);
  if (pendingCount === 0) {
    return failedItems.length === 0 ? (
      <ListRow icon="cloud-check-outline" label={t('settings.sync.done')} />
    ) : (
      <ListRow
        icon="cloud-alert-outline"
        label={t('settings.sync.failed', { count: failedItems.length })}
      />
    );
  }
  const label = t('settings.sync.pending', { count: pendingCount });
  if (!isOnline) {
    return (
      <ListRow icon="cloud-off-outline" label={label} description={t('settings.sync.offline')} />
    );
  }
  if (nextAttemptAt !== null) {
    return <RetryCountdownRow label={label} nextAttemptAt={nextAttemptAt} />;
  }
  return (
    <ListRow icon="cloud-upload-outline" label={label} description={t('settings.sync.sending')} />
  );
}

export function SyncSection() {
  const { t } = useTranslation();
  const { failedItems } = useAppSelector(selectQueueStatus);
  const [syncAccount, isSyncing] = useThunk(refreshAccount);
  return (
    <Section title={t('settings.sync.title')}>
      <ListGroup>
        <QueueStatusRow />
        {failedItems.map((item) => (
          <FailedItem key={item.id} item={item} />
        ))}
        <View style={styles.action}>
          <Button
            label={t('settings.sync.syncNow')}
            variant="plain"
            icon="sync"
            isLoading={isSyncing}
            onPress={() => syncAccount()}
          />
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.xs } });
