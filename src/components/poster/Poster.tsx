import { Image } from 'expo-image';
import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Title } from '../../domain/catalog';
import { applyOpacity, createThemedStyles, durationsMs, radii } from '../../theme';
import { PosterPattern } from './PosterPattern';

export const POSTER_HEIGHT_RATIO = 1.5;
/** A wider poster loads the large image, because the grid image would be upscaled. */
const MAX_GRID_IMAGE_WIDTH = 130;

/** The active API endpoint, to which poster URLs are relative. */
export const PosterBaseUrlContext = createContext('');

export type PosterSource = Pick<Title, 'id' | 'posterUrl' | 'posterGridUrl' | 'posterThumbhash'>;

/** Decorative: the title's name always appears beside it. */
export const Poster = memo(function Poster({
  title,
  width,
}: {
  title: PosterSource;
  width: number;
}) {
  const styles = useStyles();
  const baseUrl = useContext(PosterBaseUrlContext);
  const isMotionReduced = useReducedMotion();
  const path = width > MAX_GRID_IMAGE_WIDTH ? title.posterUrl : title.posterGridUrl;
  const borderRadius = Math.min(radii.poster, width / 6);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height: width * POSTER_HEIGHT_RATIO, borderRadius }]}
    >
      {path === null ? (
        <PosterPattern seed={title.id} />
      ) : (
        <Image
          // The cache key omits the endpoint, so cached posters survive a failover.
          source={{ uri: baseUrl + path, cacheKey: path }}
          placeholder={title.posterThumbhash ? { thumbhash: title.posterThumbhash } : null}
          placeholderContentFit="cover"
          recyclingKey={title.id}
          transition={isMotionReduced ? 0 : durationsMs.short}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.outline, { borderRadius }]} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.08),
  },
}));
