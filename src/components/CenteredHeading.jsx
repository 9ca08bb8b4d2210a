import AppText from './AppText';

/** A centered title and its line. The parent sets the gap between them. */
const CenteredHeading = ({ title, body }) => (
  <>
    <AppText variant="title" role="heading" className="text-center">
      {title}
    </AppText>
    <AppText color="muted" className="text-center">
      {body}
    </AppText>
  </>
);

export default CenteredHeading;
