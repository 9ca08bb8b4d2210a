import AppText from '../../../components/AppText';
import EstimateBadge from '../../../components/EstimateBadge';
import SplitRow from '../../../components/SplitRow';

const TotalRow = ({ label, value, testID }) => (
  <SplitRow accessible className="border-t border-line pt-3">
    <SplitRow className="shrink">
      <AppText weight="bold" className="shrink">
        {label}
      </AppText>
      <EstimateBadge />
    </SplitRow>
    <AppText weight="bold" testID={testID}>
      {value}
    </AppText>
  </SplitRow>
);

export default TotalRow;
