import { getLabelName } from '@dosewave/domain';
import { Icon, ListRow } from '../../../components/ui/index.js';
import { formatShortDate } from '../../../utils/dateFormats.js';
import { openLink } from '../../../utils/openLink.js';

/** A label's source, which opens on DailyMed. */
export function LabelRow({ source }) {
  const { version, citedVersion, date, url } = source;
  const versionText = citedVersion ? `Version ${citedVersion} to ${version}` : `Version ${version}`;
  return (
    <ListRow
      role="link"
      title={getLabelName(source)}
      subtitle={`${versionText} · ${formatShortDate(date)}`}
      indicator={<Icon name="open-outline" />}
      onPress={() => openLink(url)}
    />
  );
}
