import { linkInput } from '@chalkbridge/rules/editorInputs';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import TextField from '../forms/TextField';
import Sheet from '../modals/Sheet';
import Button from '../ui/Button';

export default function LinkSheet({ href, onFinish, onClose }) {
  const { t } = useTranslation();

  const form = useForm({
    schema: linkInput,
    defaults: { href: href ?? '' },
    onSubmit: (link) => onFinish('link', link.href),
  });

  return (
    <Sheet title={t('editor.tools.link')} onClose={onClose}>
      <TextField
        form={form}
        name="href"
        label={t('editor.address')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Button title={t('common.done')} onPress={form.submit} />
      {Boolean(href) && (
        <Button
          title={t('editor.tools.unlink')}
          variant="plain"
          onPress={() => onFinish('unlink')}
        />
      )}
    </Sheet>
  );
}
