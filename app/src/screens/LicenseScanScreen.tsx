import { withScannedLicense } from '../features/ordering/orderDraft';
import { useDraft } from '../features/ordering/useDraft';
import type { ScreenProps } from '../shared/routes';
import { LicenseScanner } from '../widgets/licenseScan/LicenseScanner';

export const LicenseScanScreen = ({
  navigation,
}: ScreenProps<'LicenseScan'>) => {
  const { draft, change } = useDraft();
  return (
    <LicenseScanner
      onClose={navigation.goBack}
      onScanned={fields => {
        change(withScannedLicense(draft, fields));
        navigation.goBack();
      }}
    />
  );
};
