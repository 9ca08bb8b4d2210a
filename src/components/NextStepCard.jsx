import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToday } from '../context/useClock';
import { useQuery } from '../context/useQuery';
import { getTriggers } from '../queries/triggers';
import { getCuePhrase, getSkipSentence } from '../utils/triggerLabel';
import AppText from './AppText';
import Card from './Card';
import Overline from './Overline';

function usePlaceholders(values) {
  const { formatter } = useServices();
  const today = useToday();
  const triggers = useQuery(getTriggers);
  return {
    ...values,
    when: values.day && formatter.formatRelativeDay(values.day, today),
    time:
      values.minuteOfDay !== undefined &&
      formatter.formatTime(values.minuteOfDay),
    cue: values.cue && getCuePhrase(triggers, values.cue),
    skip: values.skip && getSkipSentence(triggers, values.skip),
  };
}

/** The title and line of a `selectNextStep` result. Its variant is the i18next context. */
const NextStepCard = ({ step, label, children }) => {
  const { t } = useTranslation();
  const options = { ...usePlaceholders(step.values), context: step.variant };
  return (
    <Card tone="tint" className="gap-1" testID="next-step">
      <Overline>{label}</Overline>
      <AppText variant="heading" role="heading" testID="next-step-title">
        {t(`nextStep.${step.id}.title`, options)}
      </AppText>
      <AppText color="muted">{t(`nextStep.${step.id}.body`, options)}</AppText>
      {children}
    </Card>
  );
};

export default NextStepCard;
