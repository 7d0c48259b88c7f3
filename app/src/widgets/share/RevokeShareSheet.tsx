import type { Share } from '@drug-test-ordering/contract';
import { useTranslation } from 'react-i18next';
import { useRevokeShare } from '../../features/sharing/shareQueries';
import { failureMessage } from '../../shared/ApiFailure';
import { showToast } from '../../shared/showToast';
import { ConfirmSheet } from '../../shared/ui/ConfirmSheet';
import { Address } from './Address';

type RevokeShareSheetProps = { share: Share; onClose: () => void };

export const RevokeShareSheet = ({ share, onClose }: RevokeShareSheetProps) => {
  const { t } = useTranslation('sharing');
  const revoke = useRevokeShare(share);
  return (
    <ConfirmSheet
      destructive
      title={t('revoke.title')}
      message={t('revoke.message')}
      cancelLabel={t('revoke.keep')}
      confirmLabel={t('revoke.confirm')}
      busy={revoke.isPending}
      failure={
        revoke.error &&
        t('revoke.failed', { reason: failureMessage(revoke.error) })
      }
      onCancel={onClose}
      onConfirm={() =>
        revoke.mutate(undefined, {
          onSuccess: () => {
            showToast(t('revoke.done'));
            onClose();
          },
        })
      }
    >
      <Address large address={share.recipientEmail} />
    </ConfirmSheet>
  );
};
