import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useField from '../../hooks/useField';
import TextField from './TextField';

// Chinese, Japanese and Arabic keyboards type their own commas.
const toTags = (text) =>
  text
    .split(/[,;，、،]/)
    .map((tag) => tag.trim().replace(/^#/, ''))
    .filter(Boolean);

/** A list of short texts, typed on one line. */
export default function TagsField({ form, name, ...props }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, name);
  const [typed, setTyped] = useState('');
  const isAsTyped = toTags(typed).join() === value.join();

  function type(text) {
    setTyped(text);
    onChange(toTags(text));
  }

  return (
    <TextField
      wraps
      form={form}
      name={name}
      label={t('common.tags')}
      hint={t('common.tagsHint')}
      autoCapitalize="none"
      value={isAsTyped ? typed : value.join(', ')}
      onChangeText={type}
      {...props}
    />
  );
}
