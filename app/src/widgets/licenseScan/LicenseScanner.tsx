import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import type { LicenseFields } from '../../features/licenseScan/parseLicenseText';
import { useLicenseCamera } from '../../features/licenseScan/useLicenseCamera';
import { useLicenseReading } from '../../features/licenseScan/useLicenseReading';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Notice } from '../../shared/ui/Notice';
import { Page } from '../../shared/ui/Page';
import { PageBody } from '../../shared/ui/PageBody';
import { PageFooter } from '../../shared/ui/PageFooter';
import { Txt } from '../../shared/ui/Txt';
import { Viewfinder } from './Viewfinder';

type LicenseScannerProps = {
  onScanned: (fields: LicenseFields) => void;
  onClose: () => void;
};

export const LicenseScanner = ({ onScanned, onClose }: LicenseScannerProps) => {
  const { t } = useTranslation('licenseScan');
  const { status, preview, readText, choosePhoto, openSettings } =
    useLicenseCamera();
  const { state, read } = useLicenseReading(onScanned);
  const hasNoCamera = status === 'denied' || status === 'unavailable';
  const hasFailed = state === 'unreadable' || state === 'failed';
  const isReading = state === 'reading';

  const readChosenPhoto = async () => {
    const readPhoto = await choosePhoto?.();
    if (readPhoto) {
      await read(readPhoto);
    }
  };

  return (
    <Page title={t('title')} onBack={onClose}>
      <PageBody>
        {hasFailed && <Notice tone="danger" message={t(state)} />}
        {hasNoCamera && !isReading ? (
          <EmptyState
            icon={CameraOff}
            title={t(`${status}.title`)}
            message={t(`${status}.message`)}
          >
            {status === 'denied' && openSettings && (
              <Button
                variant="tinted"
                label={t('openSettings')}
                onPress={openSettings}
              />
            )}
          </EmptyState>
        ) : (
          <>
            <Viewfinder isReading={isReading}>
              {!hasNoCamera && preview}
            </Viewfinder>
            <Txt $tone="quiet" $center>
              {!hasFailed && `${t('hint')} `}
              {t('privacy')}
            </Txt>
          </>
        )}
      </PageBody>
      <PageFooter>
        {!hasNoCamera && (
          <Button
            icon={Camera}
            label={t(hasFailed ? 'retake' : 'takePhoto')}
            disabled={status !== 'ready' || isReading}
            onPress={() => read(readText)}
          />
        )}
        {choosePhoto && (
          <Button
            variant="tinted"
            icon={ImageIcon}
            label={t('choosePhoto')}
            disabled={isReading}
            onPress={readChosenPhoto}
          />
        )}
        <Button
          variant={hasNoCamera ? 'primary' : 'plain'}
          label={t('enterManually')}
          onPress={onClose}
        />
      </PageFooter>
    </Page>
  );
};
