import type { demographics as english } from '../en/demographics';
import type { RussianMessages } from '../types';

export const demographics: RussianMessages<typeof english> = {
  title: 'Немного о вас',
  description:
    'Отвечать необязательно. Так все смогут увидеть, как выбирают люди разного возраста и из разных стран.',
  age: 'Возраст',
  country: 'Страна',
  notStated: 'Не указано',
  chooseCountry: 'Выбрать страну',
  searchCountries: 'Найти страну',
  noCountries: 'Такой страны не нашлось. Проверьте название.',
  whyTitle: 'Зачем мы спрашиваем',
  why: 'Только для анонимной статистики. Группа появляется, когда в ней набирается 50 голосов, а ваши ответы не видит никто. Эти данные можно изменить или стереть в настройках.',
  skip: 'Пропустить',
  clear: 'Очистить',
  saved: 'Возраст и страна обновлены',
};
