import type { ImagePicker, PickedImage } from '../adapters/types';
import type { ApiRequest } from '../api/transport';

const UPLOAD_TIMEOUT_MS = 30_000;

interface PosterRequestOptions {
  titleId: string;
  /** Null removes the poster. */
  image: PickedImage | null;
  onProgress: (percentage: number) => void;
}

export async function createPosterRequest(
  imagePicker: ImagePicker,
  { titleId, image, onProgress }: PosterRequestOptions,
): Promise<ApiRequest> {
  const url = `/curator/titles/${titleId}/poster`;
  if (!image) return { method: 'DELETE', url };
  return {
    method: 'PUT',
    url,
    data: await imagePicker.createFormData('file', image),
    // Android rejects a form body under axios's default type. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeoutMs: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
  };
}
