import { formatWeeklyHours, openState } from '@drug-test-ordering/contract';
import type { Site } from '@drug-test-ordering/contract';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../shared/ui/IconLine';
import { Column, Fill, Row } from '../../shared/ui/layout';
import { Tag } from '../../shared/ui/Tag';
import { Txt } from '../../shared/ui/Txt';
import { useNow } from '../../shared/useNow';

const OPEN_TONES = {
  open: 'success',
  closed: 'danger',
  unknown: 'quiet',
} as const;

type SiteSummaryProps = { site: Site; miles?: number };

export const SiteSummary = ({ site, miles }: SiteSummaryProps) => {
  const { t } = useTranslation('sites');
  const state = openState(site, new Date(useNow()));
  const hours =
    site.hours &&
    formatWeeklyHours(site.hours)
      .map(row => `${row.days}: ${row.hours}`)
      .join('\n');
  return (
    <Column $gap="small">
      <Row>
        <Fill>
          <Txt $variant="row">{site.name}</Txt>
        </Fill>
        {miles !== undefined && (
          <Txt $variant="button" $tone="accent">
            {t('miles', { miles: miles.toFixed(1) })}
          </Txt>
        )}
      </Row>
      <Row $wrap $gap="small">
        <Tag label={t(`open.${state}`)} tone={OPEN_TONES[state]} />
        {site.sample && <Tag label={t('sample')} tone="warning" />}
      </Row>
      <IconLine icon={MapPin} text={site.address} />
      <IconLine icon={Clock} text={hours ?? t('hoursNotListed')} />
    </Column>
  );
};
