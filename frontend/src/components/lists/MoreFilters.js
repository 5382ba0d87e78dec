import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../forms/Field';
import Sheet from '../modals/Sheet';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import PillChoices from '../ui/PillChoices';

/** A button and its sheet. A filter shows its `options`, or else its own `control(filter)`. */
export default function MoreFilters({ filters }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="options-outline"
        tone={filters.some((filter) => filter.value) ? 'primary' : 'text'}
        label={t('common.moreFilters')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('common.moreFilters')}
          onClose={close}
          footer={<Button title={t('common.done')} onPress={close} />}
        >
          {filters.map((filter) => (
            <Field key={filter.name} label={filter.label}>
              {filter.control?.(filter) ?? <PillChoices {...filter} />}
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
}
