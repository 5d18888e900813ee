import Banner from '../../../components/Banner';
import { useTranslator } from '../../../hooks/useSettings';

/** A Banner with the texts of `recording.notices.<name>`. */
export default function NoticeBanner({ name, values, hasMessage = true, ...bannerProps }) {
  const t = useTranslator();
  return (
    <Banner
      title={t(`recording.notices.${name}.title`)}
      message={hasMessage && t(`recording.notices.${name}.message`, values)}
      {...bannerProps}
    />
  );
}
