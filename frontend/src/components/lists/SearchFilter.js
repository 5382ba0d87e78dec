import SearchBox from '../ui/SearchBox';

/** The search box over a list, which holds the `q` of its filters. */
export default function SearchFilter({ label, value, onChange }) {
  const search = (q) => onChange({ ...value, q: q || undefined });
  return <SearchBox label={label} value={value.q} onSearch={search} />;
}
