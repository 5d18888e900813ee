import Banner from '../../../components/Banner';
import { useTranslator } from '../../../hooks/useSettings';

/** A Banner whose texts default to those of `recording.notices.<name>`. */
export default function NoticeBanner({
  name,
  values,
  title,
  message,
  hasMessage = true,
  ...bannerProps
}) {
  const t = useTranslator();
  return (
    <Banner
      title={title ?? t(`recording.notices.${name}.title`)}
      message={hasMessage && (title ? message : t(`recording.notices.${name}.message`, values))}
      {...bannerProps}
    />
  );
}
