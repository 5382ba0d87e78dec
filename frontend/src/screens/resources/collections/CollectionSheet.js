import { collectionInput } from '@chalkbridge/rules/collections';
import { useTranslation } from 'react-i18next';
import { useSaveCollectionMutation } from '../../../api/collections';
import DiscardDraftButton from '../../../components/forms/DiscardDraftButton';
import SubmitButton from '../../../components/forms/SubmitButton';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import Sheet from '../../../components/modals/Sheet';
import useForm from '../../../hooks/useForm';

/** Edits a `collection`, or starts one that holds `resourceIds`. */
export default function CollectionSheet({ collection = {}, resourceIds, onSaved, onClose }) {
  const { t } = useTranslation();
  const { id, title = '', description = '', shared = false } = collection;
  const [saveCollection] = useSaveCollectionMutation();
  const draft = `collection:${id ?? 'new'}`;
  const form = useForm({
    schema: collectionInput,
    defaults: { title, description, shared },
    draft,
    async onSubmit(fields) {
      const saved = await saveCollection({ ...fields, id, resourceIds }).unwrap();
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <Sheet title={t(id ? 'collections.edit' : 'collections.create')} onClose={onClose}>
      <TextField
        form={form}
        name="title"
        wraps
        label={t('collections.name')}
        placeholder={t('collections.namePrompt')}
        autoFocus={!id}
      />
      <TextField form={form} name="description" label={t('collections.description')} multiline />
      <SwitchField
        form={form}
        name="shared"
        label={t('collections.share')}
        hint={t('collections.shareHint')}
      />
      <SubmitButton form={form} title={t(id ? 'library.saveChanges' : 'collections.start')} />
      <DiscardDraftButton draft={draft} onDiscarded={onClose} />
    </Sheet>
  );
}
