import { LIMITS } from '@drug-test-ordering/contract';
import type { Share } from '@drug-test-ordering/contract';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stateAt, timeLeft } from '../../features/sharing/shareStatus';
import { Button } from '../../shared/ui/Button';
import { Card, Column } from '../../shared/ui/layout';
import { ListRow } from '../../shared/ui/ListRow';
import { useIsOnline } from '../../shared/useIsOnline';
import { RevokeShareSheet } from './RevokeShareSheet';
import { ShareCard } from './ShareCard';

const SHOWN_AT_ONCE: number = LIMITS.sharesPerOrderPerDay;

type ShareHistoryProps = {
  shares: Share[];
  serverNow: number;
  canSend: boolean;
  onSendAgain: (share: Share) => void;
};

export const ShareHistory = ({
  shares,
  serverNow,
  canSend,
  onSendAgain,
}: ShareHistoryProps) => {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const [revoking, setRevoking] = useState<Share>();
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);

  if (shares.length === 0) {
    return (
      <Card $flush>
        <ListRow
          icon={Link}
          tone="quiet"
          title={t('history.empty')}
          subtitle={t('history.emptyHint')}
        />
      </Card>
    );
  }
  return (
    <>
      <Column role="list" aria-label={t('history.title')} $gap="edge">
        {shares.slice(0, shownCount).map(share => (
          <ShareCard
            key={share.id}
            share={share}
            state={stateAt(share, serverNow)}
            timeLeft={timeLeft(share.expiresAt, serverNow)}
            canRevoke={isOnline}
            canSend={canSend}
            onRevoke={setRevoking}
            onSendAgain={onSendAgain}
          />
        ))}
      </Column>
      {shares.length > shownCount && (
        <Button
          variant="plain"
          label={t('history.more')}
          onPress={() => setShownCount(shownCount + SHOWN_AT_ONCE)}
        />
      )}
      {revoking && (
        <RevokeShareSheet
          share={revoking}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </>
  );
};
