import AppText from './AppText';

/** The small capitals above a card's title. */
const Overline = ({ children }) => (
  <AppText
    variant="small"
    weight="bold"
    color="primary"
    className="uppercase tracking-[0.8px]"
  >
    {children}
  </AppText>
);

export default Overline;
