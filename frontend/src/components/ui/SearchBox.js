import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import Input from './Input';

const PAUSE_MS = 300;

/** Calls `onSearch` when the typing pauses, so a weak link carries one search instead of ten. */
export default function SearchBox({ label, value = '', onSearch, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const search = useEffectEvent(() => text !== value && onSearch(text));

  useEffect(() => setText(value), [value]);
  useEffect(() => {
    const timer = setTimeout(() => search(), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      role="searchbox"
      icon="search-outline"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setText}
      enterKeyHint="search"
      autoCapitalize="none"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            size={20}
            label={t('common.clearSearch')}
            onPress={() => setText('')}
          />
        )
      }
      {...props}
    />
  );
}
