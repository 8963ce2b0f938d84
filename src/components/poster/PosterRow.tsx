import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompactLayout } from '../../theme';
import { Icon } from '../Icon';
import { Poster, type PosterSource } from './Poster';

interface PosterRowProps extends PropsWithChildren {
  title: PosterSource;
  posterWidth?: number;
  /** Replaces the trailing chevron. */
  accessory?: ReactNode;
}

/** The layout of a list row: a small poster, lines of text and a trailing accessory. */
export function PosterRow({ title, posterWidth = 44, accessory, children }: PosterRowProps) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <Poster title={title} width={posterWidth} />
      <View style={[styles.text, !isCompact && styles.fill]}>{children}</View>
      {accessory ?? (!isCompact && <Icon name="chevron-right" size={20} color="textSecondary" />)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  text: { gap: 1 },
  fill: { flex: 1 },
});
