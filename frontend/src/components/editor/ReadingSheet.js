import { readingInput } from '@chalkbridge/rules/editorInputs';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import TextField from '../forms/TextField';
import Sheet from '../modals/Sheet';
import Button from '../ui/Button';

export default function ReadingSheet({ base, reading, onFinish, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: readingInput,
    defaults: { base, reading },
    onSubmit: (pair) => onFinish('reading', pair),
  });

  return (
    <Sheet title={t('editor.tools.reading')} onClose={onClose}>
      <TextField
        form={form}
        name="base"
        label={t('editor.reading.base')}
        placeholder="漢字"
        autoFocus={!base}
        onSubmitEditing={() => form.setFocus('reading')}
      />
      <TextField
        form={form}
        name="reading"
        label={t('editor.reading.reading')}
        hint={t('editor.reading.hint')}
        placeholder="かんじ"
        autoCapitalize="none"
        autoFocus={Boolean(base)}
        onSubmitEditing={form.submit}
      />
      <Button title={t('common.done')} onPress={form.submit} />
      {Boolean(reading) && (
        <Button
          title={t('editor.tools.removeReading')}
          variant="plain"
          onPress={() => onFinish('removeReading')}
        />
      )}
    </Sheet>
  );
}
