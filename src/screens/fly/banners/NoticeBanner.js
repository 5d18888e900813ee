import Banner from '../../../components/Banner';
import { useTranslator } from '../../../hooks/useSettings';

/** A Banner with the texts of `recording.notices.<name>`. */
export default function NoticeBanner({ name, values, ...bannerProps }) {
  const t = useTranslator();
  return (
    <Banner
      title={t(`recording.notices.${name}.title`)}
      message={t(`recording.notices.${name}.message`, values)}
      {...bannerProps}
    />
  );
}
