import type { stats as english } from '../en/stats';
import type { RussianMessages } from '../types';

export const stats: RussianMessages<typeof english> = {
  title: 'Что выбрали другие',
  voteCount_one: '{{count, number}} голос',
  voteCount_few: '{{count, number}} голоса',
  voteCount_many: '{{count, number}} голосов',
  voteCount_other: '{{count, number}} голоса',
  breakdownLabel: 'Группировка',
  breakdowns: {
    all: 'Все',
    age: 'По возрасту',
    country: 'По странам',
  },
  you: 'Вы',
  other: 'Остальные',
  locked: 'Статистика откроется после {{threshold}} голосов (сейчас\u00A0{{total}})',
  noGroups:
    'Пока нет достаточно больших групп. Чтобы ответы оставались анонимными, в каждой нужно не меньше {{threshold}} голосов.',
  loadFailed: 'Не удалось загрузить статистику.',
  browser: {
    title: 'Вы и другие',
    description: 'Статистика по всем вашим ответам',
    openDilemma: 'Открыть дилемму',
    orderLabel: 'Сортировка',
    orders: {
      recent: 'Недавние',
      minority: 'В меньшинстве',
      divided: 'Самые спорные',
    },
    agreement: '{{percentage}} выбрали то же',
  },
};
