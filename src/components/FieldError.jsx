import AppText from './AppText';
import { useAnnouncement } from './useAnnouncement';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  return (
    <AppText
      variant="small"
      weight="medium"
      color="danger"
      role="alert"
      testID="field-error"
    >
      {message}
    </AppText>
  );
};

export default FieldError;
