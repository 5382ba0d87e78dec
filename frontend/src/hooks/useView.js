import { useNavigation, useRoute } from '@react-navigation/native';

/** Which of its `views` a screen shows, kept in its address under `name`. It opens on the first. */
export default function useView(name, views) {
  const navigation = useNavigation();
  const chosen = useRoute().params?.[name];
  return [
    views.includes(chosen) ? chosen : views[0],
    (view) => navigation.setParams({ [name]: view === views[0] ? undefined : view }),
  ];
}
