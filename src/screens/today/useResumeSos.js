import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { findResumableSos } from '../../queries/sos';

/** Reopens an SOS that was running when the system killed the app. */
export function useResumeSos() {
  const navigation = useNavigation();
  const { store, clock } = useServices();
  useEffect(() => {
    if (findResumableSos(store, clock.getNow())) {
      navigation.navigate('Sos');
    }
  }, [navigation, store, clock]);
}
