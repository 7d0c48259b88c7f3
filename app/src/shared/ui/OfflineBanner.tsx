import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { useIsOnline } from '../useIsOnline';
import { Gutter } from './layout';
import { Notice } from './Notice';

export const OfflineBanner = () => {
  const { t } = useTranslation('common');
  return useIsOnline() ? null : (
    <Strip>
      <Notice tone="warning" icon={WifiOff} message={t('offline')} />
    </Strip>
  );
};

const Strip = styled(Gutter)`
  margin-bottom: ${theme.space.small}px;
`;
