import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { Row } from '../../shared/ui/layout';

type StepButtonsProps = { onContinue: () => void; disabled?: boolean };

export const StepButtons = ({ onContinue, disabled }: StepButtonsProps) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        grow
        variant="secondary"
        label={t('back')}
        onPress={navigation.goBack}
      />
      <Button
        grow
        label={t('continue')}
        disabled={disabled}
        onPress={onContinue}
      />
    </Row>
  );
};
