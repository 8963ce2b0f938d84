import type { home as english } from '../en/home';
import type { RussianMessages } from '../types';

export const home: RussianMessages<typeof english> = {
  searchPlaceholder: 'Что вы посмотрели?',
  filterLabel: 'Фильтр',
  filters: {
    all: 'Все',
    unanswered: 'Без ответа',
    film: 'Фильмы',
    series: 'Сериалы',
    psychology: 'Психология',
  },
  continue: 'Продолжить',
  dilemmasLeft_one: 'Осталась {{count}} дилемма',
  dilemmasLeft_few: 'Осталось {{count}} дилеммы',
  dilemmasLeft_many: 'Осталось {{count}} дилемм',
  dilemmasLeft_other: 'Осталось {{count}} дилеммы',
  offline: 'Нет сети. Ответы отправим позже.',
  addTitle: 'Добавить фильм',
  empty: {
    title: 'Дилемм пока нет',
    online: 'Первые фильмы уже в пути. Загляните чуть позже.',
    offline: 'Каталог загрузится, как только появится сеть.',
    curator: 'Добавьте фильм или сериал и напишите первую дилемму.',
    refresh: 'Обновить',
  },
  loadFailed: 'Не удалось загрузить каталог',
  syncFailed: 'Не удалось обновить каталог.',
  noMatches: 'Попробуйте написать иначе, по-русски или по-английски.',
  noFilterMatches: 'Под этот фильтр пока ничего не подходит.',
  allAnswered: 'Вы ответили на всё',
  allAnsweredMessage: 'Новые дилеммы появятся здесь.',
  showAll: 'Показать весь каталог',
};
