import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Card, Fill } from './layout';
import { rowShape } from './ListRow';

type ShimmerRowsProps = { count?: number };

/** Stands in for a list while it loads. */
export const ShimmerRows = ({ count = 4 }: ShimmerRowsProps) => {
  const { t } = useTranslation('common');
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 700 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Card $flush accessible role="progressbar" aria-label={t('loading')}>
      <Animated.View style={pulse}>
        {Array.from({ length: count }, (_, index) => (
          <Line key={index}>
            <Blank $width="48px" $height={48} />
            <Fill $gap="small">
              <Blank $width="60%" $height={14} />
              <Blank $width="40%" $height={10} />
            </Fill>
          </Line>
        ))}
      </Animated.View>
    </Card>
  );
};

const Line = styled.View`
  ${rowShape}
`;

const Blank = styled.View<{ $width: string; $height: number }>`
  width: ${({ $width }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: ${theme.radius.control}px;
  background-color: ${theme.colors.fill};
`;
