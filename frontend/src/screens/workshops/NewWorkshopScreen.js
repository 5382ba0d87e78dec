import { canHostWorkshops } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useHostWorkshopMutation, useWorkshopQuery } from '../../api/workshops';
import LoadedScreen from '../../components/lists/LoadedScreen';
import LockedState from '../../components/ui/LockedState';
import Screen from '../../components/ui/Screen';
import useExit from '../../hooks/useExit';
import useMember from '../../hooks/useMember';
import WorkshopForm from './WorkshopForm';

function RepeatForm({ id, ...props }) {
  return (
    <LoadedScreen query={useWorkshopQuery(id)}>
      {({ startsAt, registeredCount, ...workshop }) => (
        <WorkshopForm workshop={workshop} draft={`repeatWorkshop:${id}`} {...props} />
      )}
    </LoadedScreen>
  );
}

/** With a `likeId` the form starts as a copy of that workshop. */
export default function NewWorkshopScreen({ route }) {
  const { t } = useTranslation();
  const exit = useExit();
  const member = useMember();
  const [hostWorkshop] = useHostWorkshopMutation();

  async function publish(workshop) {
    const { id } = await hostWorkshop(workshop).unwrap();
    exit.replace('Workshop', { id });
  }

  const form = { submitTitle: t('workshops.form.publish'), onSubmit: publish };
  if (!canHostWorkshops(member)) return <LockedState message={t('errors.cannot_host')} />;
  if (route.params?.likeId) return <RepeatForm id={route.params.likeId} {...form} />;
  return (
    <Screen>
      <WorkshopForm
        workshop={{ languages: member.profile.languages }}
        draft="newWorkshop"
        {...form}
      />
    </Screen>
  );
}
