import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { useServices } from '../../../context/ServicesContext';
import { useQuery } from '../../../context/useQuery';
import { getProfile, getSettings } from '../../../queries/profile';
import { READY_ITEM_IDS } from '../../../rules/copingOptions';
import { getPacingGapMinutes } from '../../../rules/pacing';

const PlanLinks = ({ status: { isSteppingDown, ceiling, versionCount } }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { actions } = useServices();
  const profile = useQuery(getProfile);
  const settings = useQuery(getSettings);
  return (
    <RowGroup>
      {isSteppingDown && (
        <SwitchRow
          label={t('plan.pacing.title')}
          description={t('plan.pacing.description', {
            count: getPacingGapMinutes(profile, ceiling),
          })}
          value={settings.pacingEnabled}
          onChange={pacingEnabled => actions.updateSettings({ pacingEnabled })}
          testID="pacing-switch"
        />
      )}
      {isSteppingDown && (
        <ListRow
          label={t('plan.calendar.title')}
          onPress={() => navigate('PlanCalendar')}
          testID="open-calendar"
        />
      )}
      <ListRow
        label={t('quitDay.ready.title')}
        value={t('quitDay.ready.progress', {
          checkedCount: profile.checkedReadyItemIds.length,
          itemCount: READY_ITEM_IDS.length,
        })}
        onPress={() => navigate('GetReady')}
        testID="open-get-ready"
      />
      <ListRow
        label={t('quitDay.slip.title')}
        value={t(`quitDay.slip.moves.${profile.slipMoveId}.name`)}
        onPress={() => navigate('SlipPlan')}
        testID="open-slip-plan"
      />
      {versionCount > 1 && (
        <ListRow
          label={t('plan.versions.open')}
          value={String(versionCount - 1)}
          onPress={() => navigate('PlanVersions')}
          testID="open-versions"
        />
      )}
      <ListRow
        label={t('whatCounts.title')}
        onPress={() => navigate('WhatCounts')}
        testID="open-what-counts"
      />
    </RowGroup>
  );
};

export default PlanLinks;
