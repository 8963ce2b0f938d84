import type { shareImage as english } from '../en/shareImage';
import type { RussianMessages } from '../types';

export const shareImage: RussianMessages<typeof english> = {
  save: 'Сохранить',
  saved: 'Сохранено в галерею',
  failed: 'Не удалось создать картинку. Попробуйте ещё раз.',
  denied: 'Нет доступа к фото. Разрешите его в настройках телефона или отправьте картинку.',
  shareInstead: 'Отправить',
};
