import type { Site } from '@drug-test-ordering/contract';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { callSite, showDirections } from '../../features/sites/siteActions';
import { theme } from '../../shared/theme';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { Row } from '../../shared/ui/layout';

type SiteActionsProps = { site: Site; children?: ReactNode };

export const SiteActions = ({ site, children }: SiteActionsProps) => {
  const { t } = useTranslation('sites');
  const { name, phone } = site;
  return (
    <Actions $wrap $gap="small">
      {phone ? (
        <IconButton
          tinted
          icon={Phone}
          tone="accent"
          label={t('call', { name, phone })}
          onPress={() => callSite(phone)}
        />
      ) : null}
      <Button
        grow
        variant="tinted"
        label={t('directions')}
        spokenLabel={t('directionsTo', { name })}
        onPress={() => showDirections(site)}
      />
      {children}
    </Actions>
  );
};

const Actions = styled(Row)`
  margin-top: ${theme.space.tiny}px;
`;
