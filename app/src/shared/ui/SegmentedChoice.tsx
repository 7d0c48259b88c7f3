import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { theme } from '../theme';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

type SegmentedChoiceProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedChoice = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>) => {
  const share = 100 / options.length;
  const offset = share * options.findIndex(option => option.value === value);
  const duration = theme.fadeMs;
  const slide = useAnimatedStyle(() => ({
    width: `${share}%`,
    left: withTiming(`${offset}%` as const, { duration }),
  }));
  return (
    <Track>
      <Segments role="radiogroup" aria-label={label}>
        <Animated.View style={[styles.thumb, slide]} />
        {options.map(option => (
          <Segment
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <Txt
              $variant={option.value === value ? 'button' : 'label'}
              $tone={option.value === value ? 'ink' : 'quiet'}
              $center
            >
              {option.label}
            </Txt>
          </Segment>
        ))}
      </Segments>
    </Track>
  );
};

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
});

const Track = styled.View`
  padding: 3px;
  border-radius: ${theme.radius.card}px;
  background-color: ${theme.colors.fill};
`;

const Segments = styled.View`
  flex-direction: row;
`;

const Segment = styled(Tappable)`
  flex: 1;
  min-height: ${theme.size.target}px;
  justify-content: center;
  padding: ${theme.space.tiny}px ${theme.space.small}px;
`;
