import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';

const EmptyState = ({ icon, title, body, children, testID }) => (
  <Card className="items-center gap-3 py-6" testID={testID}>
    <IconBadge icon={icon} size="large" />
    <AppText variant="heading" role="heading" className="text-center">
      {title}
    </AppText>
    <AppText color="muted" className="text-center">
      {body}
    </AppText>
    {children}
  </Card>
);

export default EmptyState;
