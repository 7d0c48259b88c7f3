import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  deleteAccount,
  useProfile,
} from '../../features/account/accountQueries';
import { failureMessage } from '../../shared/ApiFailure';
import { showToast } from '../../shared/showToast';
import { ConfirmSheet } from '../../shared/ui/ConfirmSheet';
import { Notice } from '../../shared/ui/Notice';
import { Txt } from '../../shared/ui/Txt';

type DeleteAccountSheetProps = { onClose: () => void };

export const DeleteAccountSheet = ({ onClose }: DeleteAccountSheetProps) => {
  const { t } = useTranslation('account');
  // Asked again on opening, so that the warning counts today's orders.
  const profile = useProfile();
  const count = profile.data?.ordersInProgress ?? 0;
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('delete.done')),
  });
  return (
    <ConfirmSheet
      destructive
      title={t('delete.title')}
      message={t('delete.message')}
      cancelLabel={t('delete.cancel')}
      confirmLabel={t('delete.action')}
      busy={deletion.isPending}
      disabled={!profile.isFetchedAfterMount}
      failure={deletion.error && failureMessage(deletion.error)}
      onCancel={onClose}
      onConfirm={deletion.mutate}
    >
      <Txt>{t('delete.kept')}</Txt>
      {count > 0 && (
        <Notice tone="danger" message={t('delete.inProgress', { count })} />
      )}
    </ConfirmSheet>
  );
};
