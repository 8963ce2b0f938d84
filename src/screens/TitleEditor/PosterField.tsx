import { Image } from 'expo-image';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { describeFieldError } from '../../components/form/describeFieldError';
import { FormField } from '../../components/form/FormField';
import { Icon } from '../../components/Icon';
import { Poster, POSTER_HEIGHT_RATIO } from '../../components/poster/Poster';
import { Text } from '../../components/Text';
import type { CuratorTitle } from '../../domain/curator/content';
import {
  NO_POSTER_CHANGE,
  type PosterChange,
  type TitleFormValues,
} from '../../domain/curator/titleForm';
import { useAdapters } from '../../services/PlatformContext';
import { createThemedStyles, radii, spacing, useIsCompactLayout } from '../../theme';

const POSTER_WIDTH = 96;

interface PosterFieldProps {
  stored: CuratorTitle | undefined;
  onRetry: () => void;
}

/** Like the text, a picked or removed poster reaches the server with the next save. */
export function PosterField({ stored, onRetry }: PosterFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { imagePicker } = useAdapters();
  const { control, setValue, setError, clearErrors } = useFormContext<TitleFormValues>();
  const { field, fieldState } = useController({ control, name: 'poster' });
  const change = field.value;
  const isStoredPosterShown = change.action === 'keep' && Boolean(stored?.posterUrl);
  const hasPoster = change.action === 'upload' || isStoredPosterShown;

  function setChange(nextChange: PosterChange) {
    clearErrors('poster');
    field.onChange(nextChange);
  }

  async function pickPoster() {
    try {
      const image = await imagePicker.pickImage();
      if (image) setChange({ action: 'upload', ...image });
    } catch {
      setError('poster', { message: 'imageUnreadable' });
    }
  }

  /** The file is not an image, or the system has removed the picker's temporary copy. */
  function rejectImage() {
    setValue('poster', NO_POSTER_CHANGE, { shouldDirty: true });
    setError('poster', { message: 'imageUnreadable' });
  }

  return (
    <FormField name="poster" error={describeFieldError(t, fieldState.error)}>
      <View style={[styles.field, !isCompact && styles.row]}>
        {stored && isStoredPosterShown ? (
          <Poster title={stored} width={POSTER_WIDTH} />
        ) : (
          <View aria-hidden style={styles.frame}>
            <Icon name="image-outline" size={32} color="outline" />
            {change.action === 'upload' && (
              <Image
                source={{ uri: change.uri }}
                onError={rejectImage}
                accessibilityIgnoresInvertColors
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        )}
        <View style={styles.controls}>
          <Text variant="labelStrong">{t('curator.poster.label')}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`curator.poster.hints.${change.action}`)}
          </Text>
          <View style={styles.actions}>
            {fieldState.error?.message === 'posterNotSent' && (
              <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />
            )}
            <Chip
              icon="image-plus-outline"
              label={t(hasPoster ? 'curator.poster.replace' : 'curator.poster.choose')}
              onPress={() => void pickPoster()}
            />
            {isStoredPosterShown && (
              <Chip
                label={t('curator.poster.remove')}
                onPress={() => setChange({ action: 'remove' })}
              />
            )}
            {change.action !== 'keep' && (
              <Chip label={t('curator.poster.undo')} onPress={() => setChange(NO_POSTER_CHANGE)} />
            )}
          </View>
        </View>
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  frame: {
    width: POSTER_WIDTH,
    height: POSTER_WIDTH * POSTER_HEIGHT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.poster,
    backgroundColor: colors.surfaceRaised,
  },
  controls: { flexShrink: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
