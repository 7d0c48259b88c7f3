import type { Share } from '@drug-test-ordering/contract';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { formatMoment } from '../../shared/format';
import { Button } from '../../shared/ui/Button';
import { IconLine } from '../../shared/ui/IconLine';
import { Card, Column, Row } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';
import { Txt } from '../../shared/ui/Txt';
import { Address } from './Address';
import { ReleaseLine } from './ReleaseLine';

const STATE_TONES = {
  active: 'success',
  failed: 'danger',
  expired: 'quiet',
  revoked: 'quiet',
  superseded: 'warning',
} as const;

const MAIL_LOOKS = {
  sending: { icon: Mail, tone: 'accent' },
  sent: { icon: MailCheck, tone: 'quiet' },
  failed: { icon: MailX, tone: 'danger' },
  unconfirmed: { icon: MailWarning, tone: 'warning' },
  neverSent: { icon: MailX, tone: 'quiet' },
} as const;

type ShareCardProps = {
  share: Share;
  state: Share['state'];
  timeLeft: string;
  canRevoke: boolean;
  canSend: boolean;
  onRevoke: (share: Share) => void;
  onSendAgain: (share: Share) => void;
};

export const ShareCard = memo(
  ({
    share,
    state,
    timeLeft,
    canRevoke,
    canSend,
    onRevoke,
    onSendAgain,
  }: ShareCardProps) => {
    const { t } = useTranslation('sharing');
    const address = share.recipientEmail;
    const isLive = state === 'active';
    const hasFailed = share.delivery === 'failed';
    const badge = isLive && hasFailed ? 'failed' : state;
    // An ended share may have been stopped before its mail left; the address isn't to blame.
    const mail = !isLive && hasFailed ? 'neverSent' : share.delivery;
    return (
      <Card role="listitem">
        <Column $gap="small">
          <Address address={address} />
          <Row $wrap $gap="small">
            <Tag label={t(`state.${badge}`)} tone={STATE_TONES[badge]} />
            {badge === 'active' && <Txt $variant="label">{timeLeft}</Txt>}
          </Row>
        </Column>
        <Column $gap="small">
          <IconLine {...MAIL_LOOKS[mail]} text={t(`delivery.${mail}`)} />
          <IconLine
            icon={share.openCount > 0 ? Eye : EyeOff}
            tone={share.openCount > 0 ? 'ink' : 'quiet'}
            text={t('opened', {
              count: share.openCount,
              when: share.lastOpenedAt && formatMoment(share.lastOpenedAt),
            })}
          />
          <IconLine
            icon={CalendarClock}
            text={t(`expiry.${state}`, { when: formatMoment(share.expiresAt) })}
          />
          <ReleaseLine release={share.release} />
          {share.note ? (
            <IconLine icon={MessageSquareText} text={share.note} />
          ) : null}
        </Column>
        <Actions $wrap $gap="small">
          {isLive && (
            <Button
              variant="dangerTinted"
              icon={Ban}
              label={t('revoke.action')}
              spokenLabel={t('revoke.actionFor', { address })}
              disabled={!canRevoke}
              onPress={() => onRevoke(share)}
            />
          )}
          {(!isLive || hasFailed || mail === 'unconfirmed') && (
            <Button
              variant="tinted"
              icon={Send}
              label={t('sendAgain')}
              spokenLabel={t('sendAgainTo', { address })}
              disabled={!canSend}
              onPress={() => onSendAgain(share)}
            />
          )}
        </Actions>
      </Card>
    );
  },
);

const Actions = styled(Row)`
  justify-content: flex-end;
`;
