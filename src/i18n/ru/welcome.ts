import type { welcome as english } from '../en/welcome';
import type { RussianMessages } from '../types';

export const welcome: RussianMessages<typeof english> = {
  headline: 'Ваш выход.\nКак поступите?',
  description: 'Встаньте на место героев в самых трудных сценах и узнайте о себе новое.',
  continue: 'Продолжить',
  signIn: 'Войти по почте',
  recovery: {
    title: 'Вы вышли из аккаунта',
    description:
      'У этого телефона больше нет доступа к аккаунту, но ваши ответы остались. Сохранить их или начать заново?',
    signInHint: 'Потом можно будет снова войти как {{email}}.',
    keep: 'Сохранить ответы',
    startOver: 'Начать заново',
    confirmTitle: 'Начать заново?',
    confirmMessage: 'Ответы и профиль на этом телефоне будут стёрты.',
    confirm: 'Стереть и начать заново',
  },
  startupFailure: {
    title: 'Не удалось открыть ваши ответы',
    message: 'Память телефона не отвечает. Все данные на месте.',
  },
};
