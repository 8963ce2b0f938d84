import type { concepts as english } from '../en/concepts';
import type { RussianMessages } from '../types';

export const concepts: RussianMessages<typeof english> = {
  title: 'Идеи',
  description: 'Вопросы этики и психологии, к которым кино возвращается снова и снова.',
  searchPlaceholder: 'Найти идею',
  empty: 'Идей пока нет',
  emptyMessage: 'Они появятся вместе с каталогом.',
  noMatches: 'Попробуйте другое слово, по-русски или по-английски.',
  showAll: 'Показать все идеи',
  unavailable: 'Эта идея недоступна',
  yourChoices: 'Ваши ответы рядом',
  unanswered: 'Ещё без ответа',
  noDilemmas: 'Дилемм на эту тему пока нет.',
};
