import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type LoadFailureProps = { message: string; onRetry: () => void };

export const LoadFailure = ({ message, onRetry }: LoadFailureProps) => {
  const { t } = useTranslation('common');
  return (
    <EmptyState icon={CloudAlert} title={t('loadFailed')} message={message}>
      <Button variant="tinted" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
};
