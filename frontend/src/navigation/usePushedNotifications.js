import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import { api } from '../api';
import useMember from '../hooks/useMember';
import useOpenNotification from '../hooks/useOpenNotification';

/** A pushed notification's `data` is the notification as the API gives it. */
export default function usePushedNotifications() {
  const { dispatch, services } = useStore();
  const member = useMember();
  const open = useOpenNotification();

  const receive = useEffectEvent(({ data, opened }) => {
    // The tray may still hold what came for whoever was signed in before.
    if (data?.userId !== member.id) return;
    if (opened) open(data);
    else dispatch(api.util.invalidateTags(['Notifications']));
  });

  useEffect(() => services.pushChannel.onReceive((event) => receive(event)), [services]);
}
