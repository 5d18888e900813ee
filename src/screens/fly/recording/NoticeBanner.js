import Banner from '../../../components/Banner';
import { useTranslator } from '../../../hooks/useSettings';

/** A Banner with the texts of `recording.notices.<notice>`. */
export default function NoticeBanner({ notice, values, ...bannerProps }) {
  const t = useTranslator();
  return (
    <Banner
      title={t(`recording.notices.${notice}.title`)}
      message={t(`recording.notices.${notice}.message`, values)}
      {...bannerProps}
    />
  );
}
