import { ENTRY_LISTS } from '@chalkbridge/rules/profileEntries';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useProfileQuery, useRemoveEntryMutation, useSaveEntryMutation } from '../../api/profiles';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import SubmitButton from '../../components/forms/SubmitButton';
import WriteButton from '../../components/forms/WriteButton';
import LoadedScreen from '../../components/lists/LoadedScreen';
import ErrorState from '../../components/ui/ErrorState';
import StepCard from '../../components/ui/StepCard';
import { useFeedback } from '../../context/FeedbackContext';
import useExit from '../../hooks/useExit';
import useForm from '../../hooks/useForm';
import useMember from '../../hooks/useMember';
import { draftDropped } from '../../store/drafts';

function EntryForm({ list, entry: { id, userId, ...defaults }, children }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { confirm, toast } = useFeedback();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [saveEntry] = useSaveEntryMutation();
  const [removeEntry] = useRemoveEntryMutation();
  const draft = `${list}/${id ?? 'new'}`;

  function leave() {
    toast(t('profile.saved'));
    exit.goBack();
  }

  const form = useForm({
    schema: ENTRY_LISTS[list].input,
    defaults,
    draft,
    onSubmit: (fields) =>
      saveEntry({ list, id, ...fields })
        .unwrap()
        .then(leave),
  });

  async function remove() {
    const confirmed = await confirm({
      title: t('profile.removeEntry'),
      message: t('profile.removeEntryWarning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await removeEntry({ list, id }).unwrap();
    dispatch(draftDropped(draft));
    leave();
  }

  return (
    <>
      <StepCard>{children(form)}</StepCard>
      <SubmitButton form={form} title={t('common.save')} />
      <DiscardDraftButton draft={draft} onDiscarded={navigation.goBack} />
      {id && (
        <WriteButton
          variant="plain"
          icon="trash-outline"
          title={t('profile.removeEntry')}
          onPress={remove}
        />
      )}
    </>
  );
}

/** Edits the entry that the route names, or a `blank` one. `children(form)` gives the fields. */
export default function EntryEditor({ blank, ...props }) {
  const id = useRoute().params?.id;
  return (
    <LoadedScreen query={useProfileQuery(useMember().id)}>
      {(profile) => {
        const entry = id ? profile[props.list].find((one) => one.id === id) : blank;
        return entry ? (
          <EntryForm entry={entry} {...props} />
        ) : (
          <ErrorState error={{ code: 'not_found' }} />
        );
      }}
    </LoadedScreen>
  );
}
