import AppText from './AppText';

export default function SectionLabel({ children }) {
  return (
    <AppText role="heading" variant="section" className="px-1 pt-2.5">
      {children}
    </AppText>
  );
}
