import type { settings as english } from '../en/settings';
import type { RussianMessages } from '../types';

export const settings: RussianMessages<typeof english> = {
  language: 'Язык',
  theme: 'Тема',
  themes: {
    system: 'Авто',
    dark: 'Тёмная',
    light: 'Светлая',
  },
  demographics: 'Возраст и страна',
  editor: 'Редактор каталога',
  account: {
    title: 'Аккаунт',
    link: 'Привязать почту',
    linkDescription: 'Чтобы не потерять ответы при смене телефона',
    signedIn: 'Вы вошли',
    signOut: 'Выйти',
    signOutTitle: 'Выйти из аккаунта?',
    signOutMessage: 'Ответы останутся в аккаунте, а с этого телефона будут удалены.',
    signOutUnsent_one:
      '{{count}} изменение ещё не отправлено и пропадёт. Чтобы этого не случилось, сначала отправьте ответы.',
    signOutUnsent_few:
      '{{count}} изменения ещё не отправлены и пропадут. Чтобы этого не случилось, сначала отправьте ответы.',
    signOutUnsent_many:
      '{{count}} изменений ещё не отправлены и пропадут. Чтобы этого не случилось, сначала отправьте ответы.',
    signOutUnsent_other:
      '{{count}} изменения ещё не отправлены и пропадут. Чтобы этого не случилось, сначала отправьте ответы.',
  },
  sync: {
    title: 'Синхронизация',
    done: 'Всё отправлено',
    pending_one: '{{count}} изменение ждёт отправки',
    pending_few: '{{count}} изменения ждут отправки',
    pending_many: '{{count}} изменений ждут отправки',
    pending_other: '{{count}} изменения ждут отправки',
    failed_one: '{{count}} изменение не принято',
    failed_few: '{{count}} изменения не приняты',
    failed_many: '{{count}} изменений не принято',
    failed_other: '{{count}} изменения не приняты',
    sending: 'Отправляем…',
    offline: 'Всё сохранено на телефоне, ждём сеть',
    nextRetry: 'Следующая попытка через {{seconds}} с',
    syncNow: 'Обновить сейчас',
    discard: 'Отменить',
    unknownDilemma: 'Ответ на удалённую дилемму',
  },
  data: {
    title: 'Ваши данные',
    export: 'Выгрузить мои ответы',
    exportDescription: 'Таблица в формате CSV',
    delete: 'Удалить мои данные',
    deleteTitle: 'Удалить все ваши данные?',
    deleteMessage:
      'Ответы, профиль и адрес почты будут стёрты с сервера и с этого телефона, а ваши голоса пропадут из статистики. Вернуть их будет нельзя.',
    deleteConfirm: 'Удалить всё',
    deleted: 'Ваши данные удалены',
    deletionPending: 'Данные будут удалены, как только ответит сервер.',
  },
  exportColumns: {
    answeredAt: 'Дата ответа',
    title: 'Название',
    year: 'Год',
    dilemma: 'Сцена',
    answer: 'Мой ответ',
    pragIdeal: 'Прагматизм (−) / Идеализм (+)',
    indColl: 'Личность (−) / Коллектив (+)',
    truthMercy: 'Правда (−) / Милосердие (+)',
  },
};
