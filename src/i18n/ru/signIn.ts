import type { signIn as english } from '../en/signIn';
import type { RussianMessages } from '../types';

export const signIn: RussianMessages<typeof english> = {
  title: 'Вход по почте',
  emailHeadline: 'Ваши ответы на любом телефоне',
  emailDescription:
    'Мы пришлём код из шести цифр, пароль не нужен. Ответы с этого телефона добавятся в аккаунт.',
  emailLabel: 'Электронная почта',
  emailInvalid: 'Введите адрес вида name@example.com.',
  sendCode: 'Получить код',
  codeHeadline: 'Проверьте почту',
  codeDescription: 'Мы отправили код на {{email}}. Он действует 10 минут.',
  codeLabel: 'Код из шести цифр',
  codeIncomplete: 'Введите все шесть цифр.',
  submit: 'Войти',
  resend: 'Отправить новый код',
  resendIn: 'Новый код через {{seconds}} с',
  resent: 'Новый код отправлен',
  changeEmail: 'Указать другой адрес',
  done: 'Вы вошли как {{email}}',
};
