import type { Card } from '@drug-test-ordering/contract';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { cardExpiry, cardName } from '../../features/payment/cardQueries';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useIsOnline } from '../../shared/useIsOnline';

type CardChoiceProps = {
  cards: Card[];
  chosen: Card | undefined;
  disabled: boolean;
  onChoose: (card: Card) => void;
};

export const CardChoice = ({
  cards,
  chosen,
  disabled,
  onChoose,
}: CardChoiceProps) => {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (cards.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={CreditCard}
          tone="quiet"
          title={t('noCards')}
          subtitle={t('noCardsHint')}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('payWith')}>
        {cards.map(card => (
          <OptionRow
            key={card.id}
            icon={CreditCard}
            title={cardName(card)}
            subtitle={cardExpiry(card)}
            checked={card.id === chosen?.id}
            disabled={disabled}
            onPress={() => onChoose(card)}
          />
        ))}
      </RowGroup>
      <Button
        variant="plain"
        icon={Plus}
        label={t('addCard')}
        disabled={disabled || !isOnline}
        onPress={() => navigation.navigate('Billing')}
      />
    </>
  );
};
