import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * A list's search and filters, kept in the screen's address so that they outlast a reload.
 * Those among `switches` are on or off.
 */
export default function useFilters(names, switches = []) {
  const navigation = useNavigation();
  const pickFrom = (values = {}) =>
    Object.fromEntries([
      ...names.map((name) => [name, values[name] || undefined]),
      ...switches.map((name) => [name, String(values[name]) === 'true' || undefined]),
    ]);
  return [pickFrom(useRoute().params), (filters) => navigation.setParams(pickFrom(filters))];
}
