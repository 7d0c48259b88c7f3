import { formatCalendarDate } from '@drug-test-ordering/contract';
import type { ShareRequest } from '@drug-test-ordering/contract';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../../shared/ui/IconLine';

type ReleaseLineProps = { release: ShareRequest['release'] };

export const ReleaseLine = ({ release }: ReleaseLineProps) => {
  const { t } = useTranslation('sharing');
  return (
    release && (
      <IconLine
        icon={UserCheck}
        text={
          release.consentDate
            ? t('release.consentOn', {
                date: formatCalendarDate(release.consentDate),
              })
            : t(`release.basis.${release.basis}`)
        }
      />
    )
  );
};
