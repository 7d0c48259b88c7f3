import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { theme } from '../shared/theme';
import { Icon } from '../shared/ui/Icon';
import { Tappable } from '../shared/ui/Tappable';
import { Txt } from '../shared/ui/Txt';

const TABS = [
  { name: 'Orders', icon: ClipboardList, label: 'orders:title' },
  { name: 'Account', icon: CircleUser, label: 'account:title' },
] as const;

/** Grows with large text, which the stock bar's fixed height cuts off. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation(['orders', 'account']);
  return (
    <Bar role="tablist" $bottom={insets.bottom}>
      {TABS.map(({ name, icon, label }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tone = isSelected ? 'accent' : 'quiet';
        return (
          <Tab
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
          >
            <Icon icon={icon} tone={tone} />
            <Txt $variant="caption" $tone={tone}>
              {t(label)}
            </Txt>
          </Tab>
        );
      })}
    </Bar>
  );
};

const Bar = styled.View<{ $bottom: number }>`
  flex-direction: row;
  padding-bottom: ${({ $bottom }) => $bottom}px;
  border-top-width: 1px;
  border-top-color: ${theme.colors.field};
  background-color: ${theme.colors.card};
`;

const Tab = styled(Tappable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 10px 0 ${theme.space.small}px;
`;
