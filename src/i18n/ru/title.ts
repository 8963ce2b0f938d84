import type { title as english } from '../en/title';
import type { RussianMessages } from '../types';

export const title: RussianMessages<typeof english> = {
  progress: 'Пройдено {{answeredCount}} из {{totalCount}}',
  dilemmas: 'Дилеммы',
  asCharacter: 'Вы — {{name}}',
  answered: 'Есть ответ',
  withFriends: 'С друзьями',
  start: 'Начать',
  seeProfile: 'К профилю',
  shareTitle: '«{{name}}»: а как бы вы поступили на месте героев? Проверьте в «Дублёре»: {{url}}',
  shareDilemma:
    '«{{name}}»: одна сцена, трудный выбор. Как бы поступили вы? Ответьте в «Дублёре»: {{url}}',
  unavailable: {
    title: 'Этот фильм недоступен',
    dilemma: 'Эта дилемма недоступна',
    message: 'Возможно, каталог изменился или ссылка скопирована не целиком.',
    notDownloaded: 'Этого пока нет на телефоне',
    answered: 'Её убрали из каталога, но ваш ответ по-прежнему учтён в профиле.',
  },
};
