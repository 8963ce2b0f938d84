import { useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { SHARE_IMAGE_PIXELS, ShareImagePreview } from '../../components/ShareImagePreview';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../../components/Text';
import { useAdapters } from '../../services/PlatformContext';
import { ScreenHeader } from './ScreenHeader';

/** Previews `children` as a story image, and shares it or saves it to the photo library. */
export function ShareImageScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const { viewCapture, shareSheet, photoLibrary } = useAdapters();
  const imageRef = useRef<View>(null);
  const [activeAction, setActiveAction] = useState<'save' | 'share' | null>(null);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  async function saveImage(uri: string) {
    const result = await photoLibrary.saveImage(uri);
    setIsAccessDenied(result === 'denied');
    if (result === 'saved') showSuccessToast(t('shareImage.saved'));
  }

  function shareImage(uri: string) {
    // Not awaited: the share sheet's promise may never settle.
    shareSheet.shareImage(uri).catch(() => showErrorToast(t('errors.share')));
  }

  function exportImage(action: 'save' | 'share') {
    setActiveAction(action);
    void viewCapture
      .capturePng(imageRef, SHARE_IMAGE_PIXELS)
      .then(action === 'save' ? saveImage : shareImage)
      .catch(() => showErrorToast(t('shareImage.failed')))
      .finally(() => setActiveAction(null));
  }

  const footer = (
    <>
      {/* Not a modal: iOS cannot present the share sheet while a modal is being dismissed. */}
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {isAccessDenied && <Banner icon="image-off-outline" message={t('shareImage.denied')} />}
      </MaxFontScaleContext>
      <ButtonRow>
        <Button
          label={t('shareImage.save')}
          variant="secondary"
          icon="tray-arrow-down"
          isLoading={activeAction === 'save'}
          onPress={() => exportImage('save')}
        />
        <Button
          label={t(isAccessDenied ? 'shareImage.shareInstead' : 'common.share')}
          isLoading={activeAction === 'share'}
          onPress={() => exportImage('share')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer} isScrollable={false}>
      <ShareImagePreview imageRef={imageRef}>{children}</ShareImagePreview>
    </Screen>
  );
}
