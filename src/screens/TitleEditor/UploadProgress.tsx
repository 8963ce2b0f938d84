import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';

export function UploadProgress({ percentage }: { percentage: number }) {
  const { t } = useTranslation();
  const label = t('curator.poster.uploading');
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <Text variant="label" color="textSecondary">{`${label} · ${percentage}%`}</Text>
      <ProgressBar percentage={percentage} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs, marginBottom: spacing.xs } });
