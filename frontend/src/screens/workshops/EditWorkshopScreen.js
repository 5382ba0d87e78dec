import { useTranslation } from 'react-i18next';
import { useEditWorkshopMutation, useWorkshopQuery } from '../../api/workshops';
import QueryScreen from '../../components/lists/QueryScreen';
import EmptyState from '../../components/ui/EmptyState';
import useMember from '../../hooks/useMember';
import WorkshopForm from './WorkshopForm';

export default function EditWorkshopScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const member = useMember();
  const [editWorkshop] = useEditWorkshopMutation();

  async function save(changes) {
    await editWorkshop({ id, ...changes }).unwrap();
    if (navigation.isFocused()) navigation.popTo('Workshop', { id });
  }

  return (
    <QueryScreen query={useWorkshopQuery(id)}>
      {(workshop) =>
        workshop.hostId === member.id ? (
          <WorkshopForm
            key={workshop.editedAt}
            workshop={workshop}
            draft={`editWorkshop:${id}`}
            submitTitle={t('common.save')}
            onSubmit={save}
          />
        ) : (
          <EmptyState icon="lock-closed-outline" message={t('workshops.onlyHost')} />
        )
      }
    </QueryScreen>
  );
}
