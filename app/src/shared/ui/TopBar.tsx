import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { IconButton } from './IconButton';
import { Fill, Gutter } from './layout';
import { Txt } from './Txt';

export type TopBarProps = {
  title: string;
  /** Without it the title is large, as on a tab. */
  onBack?: () => void;
  action?: ReactNode;
};

export const TopBar = ({ title, onBack, action }: TopBarProps) => {
  const { t } = useTranslation('common');
  return (
    <Bar $isRoot={!onBack}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
      )}
      <Fill>
        <Txt role="heading" $variant={onBack ? 'header' : 'title'}>
          {title}
        </Txt>
      </Fill>
      {action}
    </Bar>
  );
};

const Bar = styled(Gutter)<{ $isRoot: boolean }>`
  min-height: ${theme.size.control}px;
  margin: ${theme.space.tiny}px 0;
  padding-left: ${({ $isRoot }) =>
    $isRoot ? theme.space.card : theme.space.tiny}px;
  flex-direction: row;
  align-items: center;
`;
