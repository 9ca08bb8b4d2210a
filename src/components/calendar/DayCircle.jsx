import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';

const TONES = {
  plain: {
    fill: 'bg-transparent',
    border: 'border-solid border-transparent',
    color: 'text',
  },
  unavailable: {
    fill: 'bg-transparent',
    border: 'border-solid border-transparent',
    color: 'muted',
    weight: 'regular',
  },
  selected: {
    fill: 'bg-primary',
    border: 'border-solid border-primary',
    color: 'onPrimary',
  },
  empty: {
    fill: 'bg-soft',
    border: 'border-solid border-soft',
    color: 'muted',
  },
  open: {
    fill: 'bg-card',
    border: 'border-dashed border-muted',
    color: 'text',
  },
  within: {
    fill: 'bg-tint',
    border: 'border-solid border-tint',
    color: 'primary',
  },
  stickFree: {
    fill: 'bg-tint',
    border: 'border-solid border-tint',
    color: 'primary',
    mark: { icon: faCheck, fill: 'bg-primary' },
  },
  over: {
    fill: 'bg-warmTint',
    border: 'border-solid border-warmTint',
    color: 'warm',
    mark: { icon: faArrowUp, fill: 'bg-warm' },
  },
};

const DayCircle = ({ text, tone, isToday = false }) => {
  const { fill, border, color, weight, mark } = TONES[tone];
  return (
    <View
      className={`aspect-square w-[92%] max-w-11 items-center justify-center rounded-full ${fill} ${isToday ? 'border-2 border-solid border-text' : `border ${border}`}`}
    >
      <AppText variant="gridValue" weight={weight} color={color}>
        {text}
      </AppText>
      {mark && (
        <View
          className={`absolute -right-1 -top-1 h-4 w-4 items-center justify-center rounded-full ${mark.fill}`}
        >
          <Icon icon={mark.icon} size={9} color="card" />
        </View>
      )}
    </View>
  );
};

export default DayCircle;
