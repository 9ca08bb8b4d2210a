import { useLayoutEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import CheckIn from './components/CheckIn';
import Pause from './components/Pause';

const Sos = ({ navigation }) => {
  const { actions } = useServices();
  const [sos, setSos] = useState(null);
  const [isFinished, setIsFinished] = useState(false);
  useLayoutEffect(() => setSos(actions.startSos().value), [actions]);

  if (!sos) {
    return null;
  }

  const closeScreen = () => navigation.goBack();
  const endPause = ({ actionId, isComplete }) => {
    actions.endSos(sos.session, actionId);
    if (isComplete) {
      setIsFinished(true);
    } else {
      closeScreen();
    }
  };

  return isFinished ? (
    <CheckIn session={sos.session} onClose={closeScreen} />
  ) : (
    <Pause session={sos.session} actionIds={sos.actionIds} onEnd={endPause} />
  );
};

export default Sos;
