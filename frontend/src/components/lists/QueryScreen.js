import useRefresh from '../../hooks/useRefresh';
import LoadedScreen from './LoadedScreen';

/** A screen about one thing, which can be refreshed. A form keeps what is typed, so it is a plain `LoadedScreen`. */
export default function QueryScreen({ query, freshForMs, ...props }) {
  return <LoadedScreen query={query} refreshControl={useRefresh(query, freshForMs)} {...props} />;
}
