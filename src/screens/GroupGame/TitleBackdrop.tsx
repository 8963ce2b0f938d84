import { StyleSheet } from 'react-native';

import { TOP_TO_BOTTOM } from '../../components/Gradient';
import { PosterTint } from '../../components/poster/PosterTint';
import type { Title } from '../../domain/catalog';

interface TitleBackdropProps {
  title: Title;
  fadeColor?: 'background' | 'surface';
}

export function TitleBackdrop({ title, fadeColor = 'background' }: TitleBackdropProps) {
  return (
    <PosterTint
      thumbhash={title.posterThumbhash}
      fadeColor={fadeColor}
      direction={TOP_TO_BOTTOM}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { height: 320 } });
