import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faLifeRing } from '@fortawesome/free-solid-svg-icons/faLifeRing';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { useQuery } from '../../../context/useQuery';
import { getProfile } from '../../../queries/profile';
import { getSkips } from '../../../queries/skips';
import { getTriggers } from '../../../queries/triggers';
import { READY_ITEM_IDS } from '../../../rules/copingOptions';
import { getCueLabel, getTriggerLabel } from '../../../utils/triggerLabel';

const CopingSection = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const profile = useQuery(getProfile);
  const triggers = useQuery(getTriggers);
  const skips = useQuery(getSkips);
  const joinLabels = labels =>
    labels.join(t('settings.listSeparator')) || t('settings.notSet');
  return (
    <Section title={t('settings.copingSection')}>
      <RowGroup>
        <ListRow
          icon={faHeart}
          label={t('coping.reason')}
          description={profile.reason ?? t('settings.notSet')}
          onPress={() => navigate('ReasonForm')}
          testID="settings-reason"
        />
        <ListRow
          icon={faBolt}
          label={t('settings.triggers.title')}
          description={joinLabels(
            profile.mainTriggerIds.map(id => getTriggerLabel(triggers, id)),
          )}
          onPress={() => navigate('Triggers')}
          testID="settings-triggers"
        />
        <ListRow
          icon={faShuffle}
          label={t('settings.favoriteAction')}
          description={t(`coping.actions.${profile.favoriteActionId}.name`)}
          onPress={() => navigate('FavoriteActionForm')}
          testID="settings-favorite-action"
        />
        <ListRow
          icon={faForwardStep}
          label={t('settings.skips')}
          description={joinLabels(
            skips.map(skip => getCueLabel(triggers, skip)),
          )}
          onPress={() => navigate('Skips')}
          testID="settings-skips"
        />
        <ListRow
          icon={faLifeRing}
          label={t('quitDay.slip.title')}
          description={t(`quitDay.slip.moves.${profile.slipMoveId}.name`)}
          onPress={() => navigate('SlipPlan')}
          testID="settings-slip-plan"
        />
        <ListRow
          icon={faListCheck}
          label={t('quitDay.ready.title')}
          description={t('quitDay.ready.progress', {
            checkedCount: profile.checkedReadyItemIds.length,
            itemCount: READY_ITEM_IDS.length,
          })}
          onPress={() => navigate('GetReady')}
          testID="settings-get-ready"
        />
      </RowGroup>
    </Section>
  );
};

export default CopingSection;
