import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import Header from './Header';
import ReadError from './ReadError';

/** Stands in for a screen whose one item is still loading, could not be read, or is gone. */
export default function Unavailable({ title, query, goneMessage }) {
  return (
    <>
      <Header title={title} onBack={useNavigation().goBack} />
      {query.isError && <ReadError query={query} />}
      {query.data === null && <EmptyState icon="help-circle-outline" message={goneMessage} />}
    </>
  );
}
