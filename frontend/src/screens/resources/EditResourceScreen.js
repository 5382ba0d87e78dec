import { resourceInput } from '@chalkbridge/rules/library';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEditResourceMutation, useResourceQuery } from '../../api/library';
import CatalogueFields from '../../components/forms/CatalogueFields';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import ResourceFields from '../../components/forms/ResourceFields';
import SubmitButton from '../../components/forms/SubmitButton';
import LoadedScreen from '../../components/lists/LoadedScreen';
import Card from '../../components/ui/Card';
import LockedState from '../../components/ui/LockedState';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';

const editableFieldsOf = (resource) =>
  Object.fromEntries(Object.keys(resourceInput.shape).map((name) => [name, resource[name]]));

function EditResourceForm({ resource }) {
  const { t } = useTranslation();
  const exit = useExit();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const [editResource] = useEditResourceMutation();
  const draft = `resource:${resource.id}`;
  const form = useForm({
    schema: resourceInput,
    defaults: editableFieldsOf(resource),
    draft,
    async onSubmit(changes) {
      await editResource({ id: resource.id, ...changes }).unwrap();
      toast(t('library.edited'));
      exit.goBack();
    },
  });
  return (
    <>
      <Card>
        <ResourceFields form={form} />
      </Card>
      <Card>
        <CatalogueFields form={form} />
      </Card>
      <SubmitButton form={form} title={t('library.saveChanges')} />
      <DiscardDraftButton draft={draft} onDiscarded={navigation.goBack} />
    </>
  );
}

export default function EditResourceScreen({ route }) {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <LoadedScreen query={useResourceQuery(route.params.id)}>
      {(resource) =>
        resource.ownerId === member.id ? (
          // The saved copy shows first, and may be older than an edit made on another device.
          <EditResourceForm key={resource.editedAt} resource={resource} />
        ) : (
          <LockedState message={t('library.onlyOwnerEdits')} />
        )
      }
    </LoadedScreen>
  );
}
