import type { dilemma as english } from '../en/dilemma';
import type { RussianMessages } from '../types';

export const dilemma: RussianMessages<typeof english> = {
  numberedHeading: 'Дилемма {{number}}',
  unnumberedHeading: 'Дилемма',
  youAre: 'Вы — {{name}}',
  yourScene: 'Ваш выход',
  season: 'Сезон {{number}}',
  spoilers: 'Спойлеры',
  question: 'Как вы поступите?',
  confirm: 'Подтвердить',
  change: 'Изменить ответ',
  seeResult: 'К результату',
  next: 'Дальше',
  spoilerCover: {
    title: 'Осторожно, спойлеры',
    film: 'Эта сцена раскрывает сюжет фильма. Вы его уже смотрели?',
    series: 'Эта сцена раскрывает сюжет сериала. Вы его уже смотрели?',
    season: 'Эта сцена раскрывает сюжет {{number}}-го сезона. Вы его уже смотрели?',
    reveal: 'Да, показать',
    leave: 'Ещё нет',
  },
  removal: {
    action: 'Удалить ответ',
    title: 'Удалить ваш ответ?',
    message: 'Он пропадёт из профиля и из статистики. Ответить заново можно в любой момент.',
    confirm: 'Удалить',
    done: 'Ответ удалён',
  },
};
