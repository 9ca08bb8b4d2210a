import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import AppText from '../../../components/AppText';
import TapShield from '../../../components/TapShield';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useNow } from '../../../context/useClock';
import { useObservable } from '../../../context/useObservable';
import { canUndoEntry, UNDO_WINDOW_MS } from '../../../rules/entries';

const BarButton = ({ label, ...touchableProps }) => (
  <Touchable className="min-h-12 justify-center px-2.5" {...touchableProps}>
    <AppText variant="gridValue" color="tint">
      {label}
    </AppText>
  </Touchable>
);

const UndoBar = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions, undoableEntry } = useServices();
  const entry = useObservable(undoableEntry);
  const now = useNow();
  const [closedEntry, setClosedEntry] = useState(null);
  const message = entry && t(`today.undo.${entry.kind}`);

  useEffect(() => {
    if (!entry) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(() => setClosedEntry(entry), UNDO_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, [entry, message]);

  // Timers stop in the background, so the clock is checked too.
  if (!entry || entry === closedEntry || !canUndoEntry(entry, now)) {
    return closedEntry && <TapShield key={closedEntry.id} className="h-12" />;
  }

  const undoEntry = () => {
    if (actions.undoLastLog().ok) {
      setClosedEntry(entry);
    }
  };

  return (
    <View
      className="flex-row items-center rounded-field bg-text pl-4 pr-1.5"
      testID="undo-bar"
    >
      <AppText
        variant="gridValue"
        weight="regular"
        color="page"
        className="flex-1"
      >
        {message}
      </AppText>
      <BarButton
        label={t('today.undo.trigger')}
        onPress={() =>
          navigation.navigate('TriggerPicker', { kind: entry.kind, entry })
        }
        testID="add-trigger"
      />
      <BarButton
        label={t('today.undo.button')}
        onPress={undoEntry}
        testID="undo"
      />
    </View>
  );
};

export default UndoBar;
