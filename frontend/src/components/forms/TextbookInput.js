import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextbooksQuery } from '../../api/library';
import Input from '../ui/Input';
import PillChoices from '../ui/PillChoices';
import Text from '../ui/Text';

const PAUSE_MS = 300;

/** A box for a book's name, over the names that other members have used. */
export default function TextbookInput({ language, value, chosen, onChoose, noneFound, ...props }) {
  const { t } = useTranslation();
  const [q, setQ] = useState(value);
  const { data } = useTextbooksQuery({ q, language });
  useEffect(() => {
    const timer = setTimeout(setQ, PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);

  return (
    <>
      <Input value={value} placeholder={t('catalogue.textbookPrompt')} {...props} />
      {data?.items.length > 0 && (
        <PillChoices
          label={t('catalogue.suggestedTextbooks')}
          options={data.items.map(({ name }) => ({ value: name, label: name }))}
          value={chosen}
          onChange={onChoose}
        />
      )}
      {data?.items.length === 0 && noneFound && (
        <Text variant="meta" tone="secondary">
          {noneFound}
        </Text>
      )}
    </>
  );
}
