import { LIMITS } from '@drug-test-ordering/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputPill } from './InputPill';

type SearchFieldProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
};

export const SearchField = ({ label, value, onChange }: SearchFieldProps) => {
  const { t } = useTranslation('common');
  return (
    <InputPill
      onPage
      icon={Search}
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.nameLength}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            tone="quiet"
            label={t('clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
};
