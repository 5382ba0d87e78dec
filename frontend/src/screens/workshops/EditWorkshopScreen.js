import { useTranslation } from 'react-i18next';
import { useEditWorkshopMutation, useWorkshopQuery } from '../../api/workshops';
import LoadedScreen from '../../components/lists/LoadedScreen';
import LockedState from '../../components/ui/LockedState';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import WorkshopForm from './WorkshopForm';

export default function EditWorkshopScreen({ route }) {
  const { t } = useTranslation();
  const exit = useExit();
  const { id } = route.params;
  const member = useMember();
  const [editWorkshop] = useEditWorkshopMutation();

  async function save(changes) {
    await editWorkshop({ id, ...changes }).unwrap();
    exit.popTo('Workshop', { id });
  }

  return (
    <LoadedScreen query={useWorkshopQuery(id)}>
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
          <LockedState message={t('workshops.onlyHost')} />
        )
      }
    </LoadedScreen>
  );
}
