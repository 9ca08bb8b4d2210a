import { UpdateTiming } from '../../../context/UpdateTiming';
import { useQuery } from '../../../context/useQuery';
import { getStickCount } from '../../../queries/today';

const StickCount = ({ day }) => String(useQuery(getStickCount, day));

/** Today's count as bare text. It is all that renders between a log and its first paint. */
const TodayCount = ({ today }) => (
  <UpdateTiming isDeferred={false}>
    <StickCount day={today} />
  </UpdateTiming>
);

export default TodayCount;
