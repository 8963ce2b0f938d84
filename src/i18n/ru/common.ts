import type { common as english } from '../en/common';
import type { RussianMessages } from '../types';

export const common: RussianMessages<typeof english> = {
  appName: 'Дублёр',
  back: 'Назад',
  cancel: 'Отмена',
  close: 'Закрыть',
  save: 'Сохранить',
  retry: 'Повторить',
  share: 'Поделиться',
  loading: 'Загрузка',
  clearSearch: 'Очистить поиск',
  nothingFound: 'Ничего не нашлось',
  availableWhenOnline: 'Появится, когда будет сеть.',
  browseTitles: 'Открыть каталог',
  disclaimer: 'Для развлечения и самопознания. Не заменяет терапию.',
  tabs: {
    Home: 'Каталог',
    Profile: 'Профиль',
    Settings: 'Настройки',
  },
  titleTypes: {
    film: 'Фильм',
    series: 'Сериал',
  },
  poles: {
    pragmatism: 'Прагматизм',
    idealism: 'Идеализм',
    individual: 'Личность',
    collective: 'Коллектив',
    truth: 'Правда',
    mercy: 'Милосердие',
  },
  towardPole: {
    pragmatism: 'К прагматизму',
    idealism: 'К идеализму',
    individual: 'К личности',
    collective: 'К коллективу',
    truth: 'К правде',
    mercy: 'К милосердию',
  },
};
