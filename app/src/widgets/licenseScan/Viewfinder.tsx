import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { theme } from '../../shared/theme';
import { Txt } from '../../shared/ui/Txt';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

// An ID-1 card is 85.6 by 54 mm.
const CARD_ASPECT = 85.6 / 54;

type ViewfinderProps = { children: ReactNode; isReading: boolean };

export const Viewfinder = ({ children, isReading }: ViewfinderProps) => {
  const { t } = useTranslation('licenseScan');
  useAnnouncement(isReading ? t('reading') : undefined);
  return (
    <Window role="group" aria-label={t('viewfinder')}>
      {children}
      <CardOutline pointerEvents="none" />
      {isReading && (
        <Veil role="status">
          <ActivityIndicator aria-hidden color={theme.tones.inverse.hue} />
          <Txt $variant="row" $tone="inverse" $center>
            {t('reading')}
          </Txt>
        </Veil>
      )}
    </Window>
  );
};

const Window = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: ${theme.space.card}px 0;
  border-radius: ${theme.radius.card}px;
  overflow: hidden;
  background-color: ${theme.tones.ink.hue};
`;

const CardOutline = styled.View`
  width: 88%;
  max-width: 420px;
  aspect-ratio: ${CARD_ASPECT};
  border-width: 3px;
  border-color: ${theme.colors.focus};
  border-radius: ${theme.space.section}px;
`;

const Veil = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
  gap: ${theme.space.edge}px;
  background-color: ${theme.tones.ink.hue}D9;
`;
