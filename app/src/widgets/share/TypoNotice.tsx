import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';

type TypoNoticeProps = { suggestion: string; onAccept: () => void };

export const TypoNotice = ({ suggestion, onAccept }: TypoNoticeProps) => {
  const { t } = useTranslation('sharing');
  return (
    <Notice
      urgent
      tone="warning"
      message={t('typo', { domain: suggestion.slice(suggestion.indexOf('@')) })}
    >
      <Button variant="onTint" label={t('useSuggestion')} onPress={onAccept} />
    </Notice>
  );
};
