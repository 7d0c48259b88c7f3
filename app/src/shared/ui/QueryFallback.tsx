import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { failureMessage } from '../ApiFailure';
import { useIsOnline } from '../useIsOnline';
import { EmptyState } from './EmptyState';
import { LoadFailure } from './LoadFailure';
import { ShimmerRows } from './ShimmerRows';

export type Loadable = { error: unknown; refetch: () => unknown };

type QueryFallbackProps = { query: Loadable; rows?: number };

/** What a query without data shows: offline, failed with a retry, or loading. */
export const QueryFallback = ({ query, rows }: QueryFallbackProps) => {
  const { t } = useTranslation('common');
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('notSaved.title')}
        message={t('notSaved.message')}
      />
    );
  }
  return query.error ? (
    <LoadFailure
      message={failureMessage(query.error)}
      onRetry={query.refetch}
    />
  ) : (
    <ShimmerRows count={rows} />
  );
};
