import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import {
  cardExpiry,
  cardName,
  useCards,
} from '../../features/payment/cardQueries';
import { ListRow } from '../../shared/ui/ListRow';
import { QueryFallback } from '../../shared/ui/QueryFallback';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Section } from '../../shared/ui/Section';
import { useIsOnline } from '../../shared/useIsOnline';

export const SavedCards = () => {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useCards();
  return (
    <Section title={t('cards')}>
      <RowGroup>
        {!query.data && <QueryFallback query={query} rows={1} />}
        {query.data?.length === 0 && (
          <ListRow
            icon={CreditCard}
            tone="quiet"
            title={t('noCards')}
            subtitle={t('noCardsHint')}
          />
        )}
        {query.data?.map(card => (
          <ListRow
            key={card.id}
            icon={CreditCard}
            title={cardName(card)}
            subtitle={
              cardExpiry(card) +
              (card.isDefault ? ` · ${t('card.default')}` : '')
            }
          />
        ))}
        <ListRow
          icon={Wallet}
          tone="violet"
          title={t('manageCards')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Billing')}
        />
      </RowGroup>
    </Section>
  );
};
