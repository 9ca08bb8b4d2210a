import AppText from './AppText';

const Section = ({ title, children }) => (
  <>
    <AppText variant="heading" role="heading" className="pt-3">
      {title}
    </AppText>
    {children}
  </>
);

export default Section;
