import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { useServices } from '../../../context/ServicesContext';
import UndoBar from './UndoBar';

/** At zero the emphasis moves to the craving button, so that nothing invites a stick. */
const LogBar = ({ isSteppingDown }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions } = useServices();
  const openTriggerPicker = kind =>
    navigation.navigate('TriggerPicker', { kind });
  return (
    <View className="gap-2 px-4 py-2">
      <UndoBar />
      <View className="flex-row gap-2">
        <Button
          label={t('today.logCraving')}
          icon={faWind}
          variant={isSteppingDown ? 'secondary' : 'neutral'}
          className="shrink grow"
          onPress={() => actions.logCraving()}
          onLongPress={() => openTriggerPicker('cravingLog')}
          testID="log-craving"
        />
        <Button
          label={t('today.logStick')}
          icon={faPlus}
          variant={isSteppingDown ? 'neutral' : 'secondary'}
          className="shrink grow"
          onPress={() => actions.logStick()}
          onLongPress={() => openTriggerPicker('stickLog')}
          testID="log-stick"
        />
      </View>
    </View>
  );
};

export default LogBar;
