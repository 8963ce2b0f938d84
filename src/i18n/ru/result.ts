import type { result as english } from '../en/result';
import type { RussianMessages } from '../types';

export const result: RussianMessages<typeof english> = {
  yourChoice: 'Ваш выбор',
  saved: 'Ответ сохранён.',
  unavailable: 'Этот результат недоступен',
  onScreen: 'Как было на экране',
  onScreenSame: 'На экране — так же',
  concept: 'Что за этим стоит:',
  discussion: 'Обсудите',
  backToTitle: {
    film: 'К фильму',
    series: 'К сериалу',
  },
  rejected: 'Сервер не принял этот ответ.',
  review: 'Подробнее',
};
