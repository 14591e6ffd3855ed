import Constants from 'expo-constants';

import { Badge, ListGroup, ListRow, Screen } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useCatalogState } from '../../hooks/useCatalogState.js';
import { useExpiryStatus } from '../../hooks/useExpiryStatus.js';
import { formatLongDate } from '../../utils/dateFormats.js';
import { TopicCard } from './components/TopicCard.js';

const EXPIRY_BADGES = {
  valid: { tone: 'brand', icon: 'checkmark', label: 'Valid' },
  expiring: { tone: 'caution', icon: 'warning', label: 'Soon' },
  expired: { tone: 'danger', icon: 'alert-circle', label: 'Expired' },
};

export function DeviceScreen() {
  const deviceInfo = useCatalogState((state) => state.deviceInfo);
  const expiry = useExpiryStatus();

  return (
    <Screen title="Device information">
      <ExpiryBanner />
      <ListGroup footnote="Dosewave expires 2 years after the last update of its medicine information. Its performance is not assured after that.">
        <ListRow
          icon="phone-portrait"
          title="App version"
          subtitle={Constants.expoConfig.version}
        />
        <ListRow
          icon="library"
          title="Medicine information"
          subtitle={`Version ${deviceInfo.version}, updated ${formatLongDate(deviceInfo.lastContentUpdate)}`}
        />
        <ListRow
          icon="hourglass"
          title="Expiry date"
          subtitle={formatLongDate(expiry.expiryDate)}
          trailing={<Badge {...EXPIRY_BADGES[expiry.status]} />}
        />
      </ListGroup>
      <TopicCard
        icon="pulse"
        title="Intended use"
        text="Dosewave estimates medicine levels, checks doses against official labels and published data, and helps to plan and record doses. It does not diagnose or prescribe, and does not replace a professional’s advice. Seek medical attention before making any medical decision."
      />
      <TopicCard
        icon="medkit"
        title="Classification"
        text="Dosewave is intended to be a class I medical device. This states its intended class, and is not a certification or an approval."
      />
    </Screen>
  );
}
