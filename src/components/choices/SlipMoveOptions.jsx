import { useTranslation } from 'react-i18next';
import { SLIP_MOVE_IDS } from '../../rules/copingOptions';
import OptionRow from '../OptionRow';

const SlipMoveOptions = ({ value, onChange }) => {
  const { t } = useTranslation();
  return SLIP_MOVE_IDS.map(id => (
    <OptionRow
      key={id}
      label={t(`quitDay.slip.moves.${id}.name`)}
      selected={id === value}
      onPress={() => onChange(id)}
      testID={`slip-move-${id}`}
    />
  ));
};

export default SlipMoveOptions;
