import { milesBetween } from '@drug-test-ordering/contract';
import type { Site, SiteSearch } from '@drug-test-ordering/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { SiteMap, isMapAvailable } from '../../shared/device/SiteMap';
import { theme } from '../../shared/theme';
import { Button } from '../../shared/ui/Button';
import { Card, Column } from '../../shared/ui/layout';
import { SiteActions } from './SiteActions';
import { SiteSummary } from './SiteSummary';

type SiteResultsProps = {
  results: SiteSearch;
  chosenSiteId: string | undefined;
  onChoose: (site: Site) => void;
  /** Asks the page to scroll to a card, given its distance from the top. */
  onReveal: (y: number) => void;
};

export const SiteResults = ({
  results: { origin, sites },
  chosenSiteId,
  onChoose,
  onReveal,
}: SiteResultsProps) => {
  const { t } = useTranslation('sites');
  const [pinnedId, setPinnedId] = useState<string>();
  const markedId = pinnedId ?? chosenSiteId;
  const tops = useRef({ list: 0, cards: new Map<string, number>() }).current;

  const showPinned = (siteId: string) => {
    setPinnedId(siteId);
    onReveal(tops.list + (tops.cards.get(siteId) ?? 0));
  };

  return (
    <>
      {isMapAvailable && (
        <MapFrame $flush>
          <SiteMap
            origin={origin}
            sites={sites}
            selectedSiteId={markedId}
            onSelectSite={showPinned}
            label={t('map')}
          />
        </MapFrame>
      )}
      <Column
        role="list"
        aria-label={t('list')}
        $gap="edge"
        onLayout={({ nativeEvent }) => (tops.list = nativeEvent.layout.y)}
      >
        {sites.map(site => (
          <SiteCard
            key={site.id}
            role="listitem"
            $gap="small"
            $isMarked={site.id === markedId}
            onLayout={({ nativeEvent }) =>
              tops.cards.set(site.id, nativeEvent.layout.y)
            }
          >
            <SiteSummary site={site} miles={milesBetween(origin, site)} />
            <SiteActions site={site}>
              <Button
                grow
                label={t('choose')}
                spokenLabel={t('chooseSite', { name: site.name })}
                onPress={() => onChoose(site)}
              />
            </SiteActions>
          </SiteCard>
        ))}
      </Column>
    </>
  );
};

const MapFrame = styled(Card)`
  height: 190px;
`;

const SiteCard = styled(Card)<{ $isMarked: boolean }>`
  padding: ${theme.space.card - 2}px;
  border-width: 2px;
  border-color: ${({ $isMarked }) =>
    $isMarked ? theme.tones.accent.hue : theme.colors.card};
`;
