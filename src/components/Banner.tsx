import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme';
import { Card } from './Card';
import { Notice, type NoticeProps } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** A notice about the whole screen, announced when it appears. */
export function Banner(props: NoticeProps) {
  useAnnouncement(props.message);
  return (
    <Card style={styles.banner}>
      <Notice {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 0, paddingHorizontal: spacing.md, borderRadius: radii.field },
});
