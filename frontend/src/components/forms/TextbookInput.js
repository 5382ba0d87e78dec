import { useTranslation } from 'react-i18next';
import { useTextbooksQuery } from '../../api/library';
import usePausedValue from '../../hooks/usePausedValue';
import Input from '../ui/Input';
import PillChoices from '../ui/PillChoices';
import Text from '../ui/Text';

const PAUSE_MS = 300;

/** A box for a book's name, over the names that other members have used. */
export default function TextbookInput({ language, value, chosen, onChoose, noneFound, ...props }) {
  const { t } = useTranslation();
  const q = usePausedValue(value, PAUSE_MS);
  const { data } = useTextbooksQuery({ q, language });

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
      {data?.items.length === 0 && q !== '' && noneFound && (
        <Text variant="meta" tone="secondary">
          {noneFound}
        </Text>
      )}
    </>
  );
}
