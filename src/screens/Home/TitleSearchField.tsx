import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/SearchField';

interface TitleSearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

/** A keystroke renders only this field at once. The list follows in an interruptible render. */
export function TitleSearchField({ query, onChangeQuery }: TitleSearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useOptimistic(query);

  function changeText(nextText: string) {
    startTransition(() => {
      setText(nextText);
      onChangeQuery(nextText);
    });
  }

  return (
    <SearchField placeholder={t('home.searchPlaceholder')} value={text} onChangeText={changeText} />
  );
}
