import { useQuery } from '../context/useQuery';
import { getTriggers } from '../queries/triggers';
import { getSkipSentence } from '../utils/triggerLabel';
import AppText from './AppText';
import Card from './Card';

const SkipSentenceCard = ({ skip }) => {
  const triggers = useQuery(getTriggers);
  return (
    <Card tone="tint">
      <AppText weight="medium" testID="skip-sentence">
        {getSkipSentence(triggers, skip)}
      </AppText>
    </Card>
  );
};

export default SkipSentenceCard;
