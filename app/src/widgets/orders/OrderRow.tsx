import type { Order } from '@drug-test-ordering/contract';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { MODE_ICONS } from '../../features/catalog/modeIcons';
import { formatDay } from '../../shared/format';
import { IconBadge } from '../../shared/ui/IconBadge';
import { Fill, Row } from '../../shared/ui/layout';
import { rowShape } from '../../shared/ui/ListRow';
import { Tappable } from '../../shared/ui/Tappable';
import { Txt } from '../../shared/ui/Txt';
import { StatusTag } from './StatusTag';

type OrderRowProps = { order: Order };

export const OrderRow = memo(({ order }: OrderRowProps) => {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  return (
    <Line onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <IconBadge icon={MODE_ICONS[order.mode]} />
      <Fill $gap="tiny">
        <Row $spread $gap="small">
          <Txt $variant="row" numberOfLines={2}>
            {order.driver.fullName}
          </Txt>
          <Day $variant="caption" $tone="quiet">
            {formatDay(order.createdAt)}
          </Day>
        </Row>
        <Row $spread $wrap $gap="tiny">
          <Txt $variant="subtitle" $tone="quiet">
            {t(`kind.${order.kind}`)}
            {order.sample && ` · ${t('common:sample')}`}
          </Txt>
          <StatusTag status={order.status} />
        </Row>
      </Fill>
    </Line>
  );
});

const Line = styled(Tappable)`
  ${rowShape}
`;

const Day = styled(Txt)`
  flex-shrink: 0;
  max-width: 50%;
`;
