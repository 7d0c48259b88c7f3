import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../useIsOnline';
import { Button } from './Button';
import { Notice } from './Notice';
import type { Loadable } from './QueryFallback';

type StaleNoticeProps = { query: Loadable };

/** Goes above cached data whose refresh failed. Offline, the banner says so instead. */
export const StaleNotice = ({ query }: StaleNoticeProps) => {
  const { t } = useTranslation('common');
  return useIsOnline() && query.error ? (
    <Notice tone="warning" message={t('stale')}>
      <Button variant="onTint" label={t('retry')} onPress={query.refetch} />
    </Notice>
  ) : null;
};
